import { createHash } from 'node:crypto';

/** Every choice of a schedule comes from here, so its seed replays it. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    return this.bytes().readUInt32BE() / 2 ** 32;
  }

  below = (limit: number) => Math.floor(this.fraction() * limit);
  chance = (probability: number) => this.fraction() < probability;
  pick = <Item>(items: readonly Item[]): Item | undefined => items[this.below(items.length)];

  /** Takes a random item out of the list. */
  draw = <Item>(items: Item[]): Item | undefined => items.splice(this.below(items.length), 1)[0];

  weighted<Option extends { weight: number }>(options: Option[]): Option {
    let left = this.fraction() * options.reduce((sum, { weight }) => sum + weight, 0);
    return options.find(({ weight }) => (left -= weight) < 0)!;
  }

  uuid = () =>
    this.bytes()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

  private bytes(): Buffer {
    return createHash('sha256').update(`${this.seed} ${this.throws++}`).digest();
  }
}
