const SAMPLE_COUNT = 40;

/** Returns the output of `generate` for each of a fixed range of random seeds. */
export function collectSamples<Output>(
  generate: (randomSeed: number) => Promise<Output>,
  sampleCount = SAMPLE_COUNT,
): Promise<Output[]> {
  return Promise.all(Array.from({ length: sampleCount }, (_, randomSeed) => generate(randomSeed)));
}

export async function collectTexts(
  generate: (randomSeed: number) => Promise<{ text: string }>,
  sampleCount?: number,
): Promise<string[]> {
  return (await collectSamples(generate, sampleCount)).map(({ text }) => text);
}
