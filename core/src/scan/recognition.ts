import type { GoodsLine } from '../consignment/goods';
import type { Address } from '../consignment/places';
import type { Party } from '../consignment/terms';

export type NoteGoods = Pick<GoodsLine, 'description' | 'packages' | 'packaging' | 'grossKg'>;

/** What a paper note says. Whatever was not found is absent. */
export interface NoteFields {
  reference?: string;
  date?: string;
  shipper?: Partial<Party>;
  consignee?: Partial<Party>;
  load?: Partial<Address>;
  unload?: Partial<Address>;
  goods?: Partial<NoteGoods>[];
  plate?: string;
  trailerPlate?: string;
}

export interface Recognition {
  fields: NoteFields;
  /** From 0 to 1 for each field found, by its path: `shipper.name`, `goods.0.grossKg`. */
  confidence: Record<string, number>;
}

export const NOTHING_READ: Recognition = { fields: {}, confidence: {} };

const TRUSTED_FROM = 0.75;

export const isBlank = ({ confidence }: Recognition): boolean =>
  Object.keys(confidence).length === 0;

/** The paths of the fields that the driver should check against the paper. */
export const doubtfulFields = ({ confidence }: Recognition): string[] =>
  Object.entries(confidence)
    .filter(([, level]) => level < TRUSTED_FROM)
    .map(([path]) => path);

export const trustedCount = ({ confidence }: Recognition): number =>
  Object.values(confidence).filter((level) => level >= TRUSTED_FROM).length;

/** A photo of a paper note, stored on the phone, with what was read from it. */
export interface ScannedNote {
  scanFileId: string;
  recognition: Recognition;
}
