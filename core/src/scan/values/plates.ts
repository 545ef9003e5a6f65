import { boxesAbout, textsOf, type Box } from '../layout/boxes';
import { doubtful, likely, mendFigures, type Reading } from './reading';

const SPANISH_TRAILER = /R[ -]?\d{4}[ -]?[B-DF-HJ-NPR-TV-Z]{3}/;
const SPANISH = /\d{4}[ -]?(?!KGS|CMR)[B-DF-HJ-NPR-TV-Z]{3}/;
const FRENCH_OR_ITALIAN = /[A-Z]{2}[ -]?\d{3}[ -]?[A-Z]{2}/;
const PORTUGUESE = /[A-Z\d]{2}-[A-Z\d]{2}-[A-Z]{2}|\d\d-[A-Z]{2}-\d\d/;
const BRITISH = /[A-Z]{2}\d\d ?[A-Z]{3}/;
const FORMS = [SPANISH_TRAILER, SPANISH, FRENCH_OR_ITALIAN, PORTUGUESE, BRITISH];
const KNOWN_PLATE = new RegExp(`\\b(?:${FORMS.map(({ source }) => source).join('|')})\\b`, 'g');
const ANY_PLATE = /^(?=.*\d)(?=.*[A-Z])[A-Z\d][A-Z\d -]{4,11}$/;

const knownPlates = (text: string): string[] => text.toUpperCase().match(KNOWN_PLATE) ?? [];

function labelledPlates(boxes: Box[]): Reading[] {
  return textsOf(boxes)
    .flatMap((text) => text.split(/[/,;+()]| - /))
    .flatMap((written) => {
      const whole = mendFigures(written.trim()).toUpperCase();
      const known = knownPlates(written);
      if (ANY_PLATE.test(whole) && known[0] !== whole) return [doubtful(whole)];
      return known.map(likely);
    });
}

const isTrailers = ({ value }: Reading) => /^R[ -]?\d{4}/.test(value);

/** The CMR form has no box for plates, so they are often written, bare, in the carrier's. */
export function readPlates(boxes: Box[]): { plate?: Reading; trailerPlate?: Reading } {
  const ofVehicle = labelledPlates(boxesAbout(boxes, 'plate'));
  const ofTrailer = labelledPlates(boxesAbout(boxes, 'trailer'));
  // "Matrícula tractora / remolque" labels both.
  if (ofVehicle.length === 0 && ofTrailer.length > 1) ofVehicle.push(...ofTrailer.splice(0, 1));
  const bare = textsOf(boxes.filter(({ topic }) => !topic || topic === 'other'))
    .flatMap(knownPlates)
    .map(doubtful);

  const [plate, second] = ofVehicle.filter((reading) => !isTrailers(reading));
  return {
    plate: plate ?? bare.find((reading) => !isTrailers(reading)),
    trailerPlate: ofTrailer[0] ?? ofVehicle.find(isTrailers) ?? second ?? bare.find(isTrailers),
  };
}
