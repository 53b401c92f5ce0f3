import type { SampleContext } from "./sample";

export async function addSampleExpenses(_context: SampleContext): Promise<void> {}
