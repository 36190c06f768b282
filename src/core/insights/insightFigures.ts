import * as z from 'zod';

const dayCountSchema = z.int().nonnegative();

// `Insight.figures` is an open record, and a restored backup can hold any keys.

export const patternFiguresSchema = z.object({
  exposedDayCount: dayCountSchema.positive(),
  exposedSymptomDayCount: dayCountSchema,
  otherDayCount: dayCountSchema.positive(),
  otherSymptomDayCount: dayCountSchema,
  /** Stored for a protein pattern, since the target can change. */
  lowProteinG: z.number().default(0),
});

export const plateauFiguresSchema = z.object({
  trendKg: z.number(),
  changeKg: z.number(),
  weighInCount: z.int(),
});

export type PatternFigures = z.infer<typeof patternFiguresSchema>;
