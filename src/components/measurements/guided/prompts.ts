import type { Method } from '@/domain/instruments/routines/routines';
import type { Position } from '@/domain/instruments/routines/stages';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import type { UnitFormatter } from '@/domain/units';

export interface Prompt {
  title: string;
  hint: string;
}

/** One prompt for each step of each method. */
type PromptTable = Partial<Record<Method, Prompt[]>>;

const AIM_AT_BASE = { title: 'Aim at the trunk base', hint: 'Where the trunk meets the ground.' };

function getHeightPrompts(targetName: string, hint: string): PromptTable {
  const aimAtTarget = { title: `Now aim at the ${targetName}`, hint };
  return {
    sine: [AIM_AT_BASE, aimAtTarget],
    tangent: [
      { title: 'Measure to the trunk', hint: 'Stand about a tree’s height away, and stay there.' },
      AIM_AT_BASE,
      aimAtTarget,
    ],
    direct: [
      {
        title: `Measure to the ${targetName}`,
        hint: 'Use the instrument’s own height routine, from the trunk base.',
      },
    ],
    barometric: [
      { title: 'Start at the trunk base', hint: 'Rest the sensor on the ground, out of the wind.' },
      { title: `Go up to the ${targetName}`, hint: 'Hold the same sensor level with it.' },
      { title: 'Return to the trunk base', hint: 'This cancels any change in the weather.' },
    ],
  };
}

function getWidthPrompts(lineName: string): PromptTable {
  const aimAtFarEdge = {
    title: 'Now aim at the far edge',
    hint: 'Sight under the crown, from the same spot.',
  };
  return {
    direct: [{ title: 'Measure edge to edge', hint: `On the ground, ${lineName}.` }],
    edgeShots: [{ title: 'Aim at the near edge', hint: `Measure ${lineName}.` }, aimAtFarEdge],
    edgeDifference: [
      { title: 'Aim at the near edge', hint: `Stand outside the crown, looking ${lineName}.` },
      aimAtFarEdge,
    ],
    edgeSum: [
      { title: 'Aim at one edge', hint: `Stand beside the trunk, looking ${lineName}.` },
      { title: 'Now aim at the opposite edge', hint: 'Turn round on the spot.' },
    ],
  };
}

const SIGHTED_PROMPTS = {
  heightM: getHeightPrompts('highest twig', 'Stay on the same spot.'),
  crownBaseM: getHeightPrompts('crown base', 'The lowest live foliage, from the same spot.'),
  crownWidthXM: {
    ...getWidthPrompts('along the widest spread'),
    edgeShots: [
      { title: 'Aim at the left edge', hint: 'Stand well back, facing the widest spread.' },
      { title: 'Now aim at the right edge', hint: 'Stay on the same spot.' },
    ],
  },
  crownWidthYM: getWidthPrompts('at right angles to the widest spread'),
  distance: {
    direct: [
      { title: 'Measure the distance', hint: 'From the trunk to a path, road or building.' },
    ],
  },
};

function getTapePrompts(units: UnitFormatter): PromptTable {
  const hint = `${units.formatQuantity('length', BREAST_HEIGHT_M)} above the ground on the uphill side.`;
  return {
    girth: [{ title: 'Run the tape round the trunk', hint }],
    direct: [{ title: 'Measure across the trunk', hint }],
  };
}

export function getPrompt({ stage, step }: Position, units: UnitFormatter): Prompt {
  const { measurand, routine } = stage;
  const table: PromptTable =
    measurand === 'dbhCm' ? getTapePrompts(units) : SIGHTED_PROMPTS[measurand];
  const prompt = table[routine.method]?.[step.index];
  if (!prompt) throw new Error(`No prompt is defined for step ${step.key}`);
  return prompt;
}
