import { ROUTINES } from '@/domain/instruments/routines/routines';
import { chooseMethod, createSession } from '@/domain/instruments/routines/session';
import { resolveStages } from '@/domain/instruments/routines/stages';
import { TEST_LASER } from '@/domain/instruments/testing/sessions';
import { FIELD_NAMES } from '@/domain/measurements/fields';
import { UNIT_FORMATTERS } from '@/domain/units';

import { getPrompt } from './prompts';

it.each([...FIELD_NAMES, 'distance' as const])('has a prompt for every step of %s', (measurand) => {
  for (const routine of ROUTINES[measurand]) {
    const session = chooseMethod(createSession([measurand]), measurand, routine.method);
    const [stage] = resolveStages(session, { ...TEST_LASER, capabilities: routine.requires });

    for (const step of stage.steps) {
      expect(getPrompt({ stage, step }, UNIT_FORMATTERS.metric).title).not.toBe('');
    }
  }
});
