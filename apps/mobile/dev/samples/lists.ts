import type { SampleContext } from "./sample";

export async function addSampleLists(_context: SampleContext): Promise<void> {}
