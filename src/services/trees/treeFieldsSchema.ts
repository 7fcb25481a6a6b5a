import { z } from 'zod';

import { type CoordinateAxis, parseCoordinate } from '@/domain/inventory/coordinates';
import { zTree } from '@/services/api/generated/zod.gen';

import { type TextField, validateCoordinate, validateText } from './treeFieldRules';

function createTextSchema(field: TextField): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const correction = validateText(field, text);
      if (correction) context.addIssue(correction);
    });
}

function createCoordinateSchema(axis: CoordinateAxis): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const coordinateDeg = parseCoordinate(text, axis) ?? NaN;
    const correction = validateCoordinate(axis, coordinateDeg);
    if (correction) context.addIssue(correction);
    return coordinateDeg;
  });
}

/** Turns the text of the tree form into fields that the server accepts. */
export const treeFieldsSchema = z.object({
  tag: createTextSchema('tag'),
  speciesName: createTextSchema('speciesName'),
  taxonId: zTree.shape.taxonId,
  lat: createCoordinateSchema('lat'),
  lon: createCoordinateSchema('lon'),
  siteName: createTextSchema('siteName'),
  notes: createTextSchema('notes'),
});

export type TreeFieldsInput = z.input<typeof treeFieldsSchema>;
