import { z } from 'zod';

import { type CoordinateAxis, parseCoordinate } from '@/domain/inventory/coordinates';
import { formatNumber } from '@/domain/numbers';
import { zTree } from '@/services/api/generated/zod.gen';

const COORDINATE_EXAMPLES: Record<CoordinateAxis, string> = { lat: '52.6447', lon: '-1.1339' };

function createCoordinateSchema(axis: CoordinateAxis): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseCoordinate(text, axis) ?? NaN)
    .pipe(z.number(`Enter degrees, such as ${COORDINATE_EXAMPLES[axis]}`))
    .pipe(zTree.shape[axis]);
}

/** Turns the text of the tree form or of an imported row into fields that the server accepts. */
export const treeFieldsSchema = z.object({
  tag: z.string().trim().min(1, 'Enter a tag').pipe(zTree.shape.tag),
  speciesName: z.string().trim().pipe(zTree.shape.speciesName),
  taxonId: zTree.shape.taxonId,
  lat: createCoordinateSchema('lat'),
  lon: createCoordinateSchema('lon'),
  siteName: z.string().trim().pipe(zTree.shape.siteName),
  notes: z.string().trim().pipe(zTree.shape.notes),
});

export type TreeFieldsInput = z.input<typeof treeFieldsSchema>;

/** Words the limits of the generated schema for the user. Pass it as zod's `error` option. */
export function describeTreeFieldIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code !== 'too_big' && issue.code !== 'too_small') return 'Remove the hidden characters';
  const limit = issue.code === 'too_big' ? issue.maximum : issue.minimum;
  const limitText = formatNumber(Math.abs(Number(limit)));
  return issue.origin === 'string'
    ? `Use at most ${limitText} characters`
    : `Enter degrees from −${limitText} to ${limitText}`;
}
