import { type ComponentType, createElement } from 'react';

import type { CrossSection } from '@/domain/records';
import { createTestAssessment } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import type { TestData } from '@/testing/testSession';

type SectionScreen = ComponentType<{ route: { params: { sectionId: string } } }>;

/** Renders `Screen` for the first of `crossSections` in an open draft. */
export async function renderSectionScreen(
  Screen: SectionScreen,
  crossSections: CrossSection[],
  data: TestData = {},
) {
  const element = createElement(Screen, { route: { params: { sectionId: crossSections[0]?.id } } });
  const draft = { ...(data.draft ?? createTestAssessment()), crossSections };
  const rendered = await renderWithSession(element, { ...data, draft });
  const getSections = () => rendered.session.draft.state.getState().assessment!.crossSections;
  return { ...rendered, getSections };
}
