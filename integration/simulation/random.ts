import { randomLcg } from 'd3-random';

export class SeededRandom {
  private readonly getNextFraction: () => number;

  constructor(seed: number) {
    // Consecutive integer seeds would start the generator with nearly equal values.
    this.getNextFraction = randomLcg((seed * Math.SQRT2) % 1);
  }

  pickInteger(upperBound: number): number {
    return Math.floor(this.getNextFraction() * upperBound);
  }

  pickBoolean(probability: number): boolean {
    return this.getNextFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.pickInteger(items.length)];
  }

  createId(): string {
    const template = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';
    return template.replace(/x/g, () => this.pickInteger(16).toString(16));
  }
}
