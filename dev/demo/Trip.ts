import { randomUUID } from 'node:crypto';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { isDomestic, placeOf } from '@arriero/core/consignment/places';
import type { Remark } from '@arriero/core/consignment/reservation';
import type { SignerRole } from '@arriero/core/consignment/signature';
import { nextStop } from '@arriero/core/consignment/status';
import { renderEcmrHtml } from '@arriero/core/documents/ecmrHtml';
import { imagesOfEcmr } from '@arriero/core/documents/ecmrSigning';
import type { Point } from '@arriero/core/navigation/directions';
import type { Step } from '@arriero/core/sync/items';
import * as steps from '@arriero/core/sync/steps';
import { withDeca } from '@arriero/test/compliance/support';
import type { Actor } from '@arriero/test/support/client';
import { printToPdf } from '../host/chromium';
import type { Studio } from './haulier';
import { push } from './paperwork';
import { drawSignature } from './pictures';

type Finding = Pick<Remark, 'raisedBy' | 'reason'> & Partial<Remark>;

/** One consignment, taken through the API as its driver's phone and the panel would take it. */
export class Trip {
  constructor(
    private readonly studio: Studio,
    readonly id: string,
    private readonly driver: Actor,
    private readonly admin: Actor,
  ) {}

  async startLoading() {
    await this.step(0, steps.arrivalStep);
    await this.step(12, (note, stamp) => steps.statusStep(note, 'loading', stamp));
  }

  async load(finding?: Finding) {
    await this.startLoading();
    if (finding) await this.addReservation(finding);
    await this.sign(31, 'shipper');
    await this.sign(1, 'driver');
    await this.step(4, (note, stamp) => steps.statusStep(note, 'in_transit', stamp));
  }

  async deliver(finding?: Finding) {
    await this.step(0, steps.arrivalStep);
    if (finding) await this.addReservation(finding);
    await this.sign(38, 'consignee');
    await this.step(1, async (note, stamp) => {
      const pdf = await this.print(steps.asDelivered(note, stamp.at));
      return steps.deliveryStep(note, await this.driver.upload(pdf), stamp);
    });
  }

  async reportPosition(point: Point) {
    const recordedAt = this.studio.clock.now();
    const position = {
      ...point,
      id: randomUUID(),
      consignmentId: this.id,
      accuracyM: 9,
      recordedAt,
    };
    await this.driver.post('/positions', { positions: [position] });
  }

  async decide(decision: 'amend' | 'cancel', request: object) {
    const { version } = await this.read();
    await this.admin.post(`/admin/consignments/${this.id}/${decision}`, { ...request, version });
  }

  /** The server issues the DeCA in a job, which must run before the clock moves on. */
  async waitForDeca(version: number) {
    const consignment = await this.read();
    if (isDomestic(consignment)) await withDeca(this.admin, consignment, version);
  }

  private read(): Promise<Consignment> {
    return this.driver.get(`/consignments/${this.id}`);
  }

  private async step(
    minutesLater: number,
    build: (note: Consignment, stamp: steps.Stamp) => Step | Promise<Step>,
  ) {
    const { clock } = this.studio;
    clock.pass(minutesLater);
    const note = await this.read();
    const isInPortugal = placeOf(note, nextStop(note.status)).country === 'PT';
    const at = clock.now(isInPortugal ? 'Europe/Lisbon' : undefined);
    await push(this.driver, await build(note, { id: randomUUID(), at }));
  }

  addReservation(finding: Finding) {
    const remark = { foundValue: null, text: '', photoFileIds: [], ...finding };
    return this.step(9, (note, stamp) => steps.reservationStep(note, remark, stamp));
  }

  private sign(minutesLater: number, role: SignerRole) {
    return this.step(minutesLater, async (note, stamp) => {
      const { user, upload } = this.driver;
      const { lat, lng, contactName } = placeOf(note, nextStop(note.status));
      const signerName = (role !== 'driver' && contactName) || user.name;
      const imageFileId = await upload(await drawSignature(this.studio.easel, signerName));
      const signer = { role, signerName, signerIdDoc: null, imageFileId };
      return steps.signatureStep(
        note,
        { ...signer, lat, lng, deviceId: 'demo', driverId: user.id },
        stamp,
      );
    });
  }

  private async print(note: Consignment) {
    const images = new Map<string, string>();
    for (const fileId of imagesOfEcmr(note).signatures) {
      const png: Buffer = await this.driver.get(`/files/${fileId}`);
      images.set(fileId, `data:image/png;base64,${png.toString('base64')}`);
    }
    return printToPdf(this.studio.browser, renderEcmrHtml(note, images));
  }
}
