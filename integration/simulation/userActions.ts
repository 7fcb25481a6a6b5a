import { applyComputedResult } from '@/domain/assessment/applyComputedResult';
import { finaliseAssessment } from '@/domain/assessment/finaliseAssessment';
import { getScanFileKey, listAssessmentFileKeys } from '@/domain/fileKeys';
import type { Polygon } from '@/domain/geometry/types';
import type { Assessment, Tree } from '@/domain/records';
import type { AssessmentUpdate } from '@/services/session/draftStore';
import type { Session } from '@/services/session/session';
import { DuplicateTagError } from '@/services/storage/treeValidation';
import { addTestPhoto, createTestScan } from '@/services/sync/testing/records';
import {
  createTestAssessment,
  createTestCrossSection,
  createTestTree,
  TEST_TIMESTAMP,
} from '@/testing/records';

import type { SeededRandom } from './random';

/** What the users did, kept outside the code under test. */
export class ActionLog {
  /** Saves that the app confirmed. */
  readonly addedTreeIds: string[] = [];
  readonly deletedTreeIds: string[] = [];
  readonly finals: { assessment: Assessment; localFileKeys: string[] }[] = [];
  /** Trees and drafts whose deletion was started, even if the process ended before confirming. */
  readonly attemptedDeletionIds = new Set<string>();
}

export interface ActionContext {
  session: Session;
  random: SeededRandom;
  log: ActionLog;
}

type UserAction = (context: ActionContext) => Promise<void>;

/** Few enough that devices often choose the same one. */
const TAG_COUNT = 8;
/** Sync does not depend on the shape, and a small record is quick to compute and send. */
const OUTLINE: Polygon = [
  [0, 0],
  [0.8, 0],
  [0, 0.8],
];

export function listAllFileKeys(assessment: Assessment): string[] {
  return [...listAssessmentFileKeys(assessment), ...assessment.scanIds.map(getScanFileKey)];
}

function pickTag(random: SeededRandom): string {
  return `${random.pickItem(['T', 't'])}-${random.pickInteger(TAG_COUNT)}`;
}

function pickTree({ session, random }: ActionContext): Tree | undefined {
  return random.pickItem(session.store.listTrees());
}

/** Returns false if the app refuses a tag, as the tree form would. */
async function saveTrees({ session }: ActionContext, trees: Tree[]): Promise<boolean> {
  try {
    await session.store.saveTrees(trees);
    return true;
  } catch (error) {
    if (error instanceof DuplicateTagError) return false;
    throw error;
  }
}

const addTree: UserAction = async (context) => {
  const { session, random, log } = context;
  const id = random.createId();
  const tree = createTestTree({ id, ownerId: session.userId, tag: pickTag(random) });
  if (await saveTrees(context, [tree])) log.addedTreeIds.push(id);
};

const editTree: UserAction = async (context) => {
  const tree = pickTree(context);
  if (tree) await saveTrees(context, [{ ...tree, notes: context.random.createId() }]);
};

const renameTree: UserAction = async (context) => {
  const tree = pickTree(context);
  if (tree) await saveTrees(context, [{ ...tree, tag: pickTag(context.random) }]);
};

const swapTags: UserAction = async (context) => {
  const [first, second] = [pickTree(context), pickTree(context)];
  if (!first || !second || first.id === second.id) return;
  await saveTrees(context, [{ ...first, tag: context.random.createId() }]);
  await saveTrees(context, [{ ...second, tag: first.tag }]);
  await saveTrees(context, [{ ...first, tag: second.tag }]);
};

const deleteTree: UserAction = async (context) => {
  const tree = pickTree(context);
  if (!tree) return;
  context.log.attemptedDeletionIds.add(tree.id);
  await context.session.store.deleteTree(tree.id);
  context.log.deletedTreeIds.push(tree.id);
};

const editProfile: UserAction = ({ session, random }) =>
  session.store.updateProfile({ defaultWindSpeed: 10 + random.pickInteger(50) });

/** Opens a draft of a random tree, or starts one. Returns null if there is no tree. */
async function openDraft(context: ActionContext): Promise<Assessment | null> {
  const { session, random } = context;
  const tree = pickTree(context);
  if (!tree) return null;
  const assessments = await session.store.readTreeAssessments(tree.id);
  const draft =
    assessments.find((assessment) => assessment.state !== 'final') ??
    createTestAssessment({
      id: random.createId(),
      treeId: tree.id,
      ownerId: session.userId,
      sequence: (assessments.at(-1)?.sequence ?? 0) + 1,
      crossSections: [createTestCrossSection({ outline: OUTLINE })],
    });
  await session.draft.open(draft);
  return draft;
}

function saveInputs({ draft }: Session, edit: AssessmentUpdate): Promise<void> {
  draft.editInputs(edit);
  return draft.flush();
}

const editDraft: UserAction = async (context) => {
  if (!(await openDraft(context))) return;
  const heightM = 15 + context.random.pickInteger(1_000_000) / 50_000;
  await saveInputs(context.session, (draft) => ({ ...draft, heightM }));
};

/** Each file's content is its key, so that any device can check it. */
const addPhoto: UserAction = async (context) => {
  if (!(await openDraft(context))) return;
  const fileKey = `${context.random.createId()}.jpg`;
  await context.session.files.writeFile(fileKey, fileKey);
  await saveInputs(context.session, (draft) => addTestPhoto(draft, fileKey));
};

const addScan: UserAction = async (context) => {
  const { session, random } = context;
  const assessment = await openDraft(context);
  if (!assessment) return;
  const scan = createTestScan({ id: random.createId(), assessmentId: assessment.id });
  await session.files.writeFile(scan.fileKey, scan.fileKey);
  await session.store.saveScan(scan);
  await saveInputs(session, (draft) => ({ ...draft, scanIds: [...draft.scanIds, scan.id] }));
};

const finaliseDraft: UserAction = async (context) => {
  const { session, random, log } = context;
  if (!(await openDraft(context))) return;
  // The notes identify this final, also if the server stores it under another id.
  const notes = random.createId();
  await saveInputs(session, (draft) => ({ ...draft, health: { ...draft.health, notes } }));
  const signature = { assessorName: 'Robin Ash', finalisedAt: TEST_TIMESTAMP };
  session.draft.updateAssessment(applyComputedResult);
  session.draft.updateAssessment((computed) => finaliseAssessment(computed, signature));
  const assessment = session.draft.state.getState().assessment!;
  await session.draft.flush();
  log.finals.push({ assessment, localFileKeys: await session.files.listLocalFileKeys() });
};

const discardDraft: UserAction = async (context) => {
  const draft = await openDraft(context);
  if (!draft) return;
  context.log.attemptedDeletionIds.add(draft.id);
  await context.session.draft.discard(draft.id);
};

const ACTION_WEIGHTS: [UserAction, number][] = [
  [addTree, 2],
  [editTree, 2],
  [renameTree, 2],
  [swapTags, 2],
  [deleteTree, 1],
  [editProfile, 1],
  [editDraft, 6],
  [addPhoto, 2],
  [addScan, 2],
  [finaliseDraft, 4],
  [discardDraft, 1],
];

const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<UserAction>(weight).fill(action),
);

export function performRandomAction(context: ActionContext): Promise<void> {
  const hasTrees = context.session.store.listTrees().length > 1;
  return hasTrees ? context.random.pickItem(WEIGHTED_ACTIONS)!(context) : addTree(context);
}
