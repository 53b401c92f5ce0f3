import type { SampleContext } from "./sample";

export async function addSampleDocuments(_context: SampleContext): Promise<void> {}
