import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { type PersonDetection, shouldRaiseAlarm } from './alarmRules';
import {
  type CaseAction,
  type CaseState,
  getNextCaseStatus,
  isCaseActionAllowed,
  isCaseOpen,
} from './caseTransitions';
import { caseStatusSchema } from './emergencyCase';
import { getEmergencyRestriction } from './emergencyRestriction';
import { getDialString, verificationContactSchema } from './monitoring';

const REAL_CASE: CaseState = {
  status: 'requested',
  practice: false,
  dispatchable: true,
};
const actionSequences = fc.array(
  fc.constantFrom<CaseAction>(
    'claim',
    'release',
    'confirm',
    'dispatch',
    'cancel',
    'close',
  ),
  { maxLength: 12, size: 'max' },
);

/** Returns the actions that were allowed, each with the status after it. */
function applyActions(initialState: CaseState, actions: CaseAction[]) {
  let { status } = initialState;
  return actions.flatMap(action => {
    const nextStatus = getNextCaseStatus({ ...initialState, status }, action);
    status = nextStatus ?? status;
    return nextStatus ? [{ action, status }] : [];
  });
}

function assertForAllSequences(
  initialState: CaseState,
  holds: (steps: ReturnType<typeof applyActions>) => boolean,
) {
  fc.assert(
    fc.property(actionSequences, actions =>
      holds(applyActions(initialState, actions)),
    ),
    { numRuns: 1000 },
  );
}

describe('case states', () => {
  test('no case is both cancelled and dispatched', () => {
    assertForAllSequences(REAL_CASE, steps => {
      const statuses = steps.map(step => step.status);
      return !(
        statuses.includes('cancelled') && statuses.includes('dispatched')
      );
    });
  });

  test('nothing follows the end of a case', () => {
    assertForAllSequences(REAL_CASE, steps =>
      steps.slice(0, -1).every(isCaseOpen),
    );
  });

  test('only a dispatch sets dispatched', () => {
    assertForAllSequences(REAL_CASE, steps => {
      const firstDispatched = steps.find(step => step.status === 'dispatched');
      return !firstDispatched || firstDispatched.action === 'dispatch';
    });
  });

  test.each([{ practice: true }, { dispatchable: false }])(
    'a case with %o is never confirmed or dispatched',
    overrides => {
      assertForAllSequences({ ...REAL_CASE, ...overrides }, steps =>
        steps.every(
          ({ action }) => action !== 'dispatch' && action !== 'confirm',
        ),
      );
    },
  );

  test('cancel is allowed until dispatch', () => {
    const statuses = caseStatusSchema.options.filter(status =>
      isCaseActionAllowed({ ...REAL_CASE, status }, 'cancel'),
    );
    expect(statuses).toEqual(['requested', 'agentReviewing']);
  });
});

describe('emergency restriction', () => {
  const addresses = fc.constantFrom('', '100 Example Street');

  test('the country comes before any other reason', () => {
    const locations = fc.record({
      countryCode: fc
        .stringMatching(/^[A-Z]{2}$/)
        .filter(code => code !== 'US'),
      entitled: fc.boolean(),
      dispatchAddress: addresses,
    });
    fc.assert(
      fc.property(
        locations,
        location => getEmergencyRestriction(location) === 'country',
      ),
    );
  });

  test.each([
    [false, '', 'plan'],
    [false, '100 Example Street', 'plan'],
    [true, '', 'address'],
    [true, '100 Example Street', null],
  ])(
    'in the US, entitled %s with address "%s" gives %s',
    (entitled, dispatchAddress, expected) => {
      expect(
        getEmergencyRestriction({
          countryCode: 'US',
          entitled,
          dispatchAddress,
        }),
      ).toBe(expected);
    },
  );
});

describe('alarm rule', () => {
  const detection: PersonDetection = {
    armedDurationMs: 60_000,
    disarmDelayMs: null,
    placement: 'outdoor',
    deviceHasZones: false,
    insideZone: false,
  };

  test.each([
    ['at the end of the exit delay, on a camera without zones', {}, true],
    ['inside the exit delay', { armedDurationMs: 59_999 }, false],
    ['in another mode', { armedDurationMs: null }, false],
    ['disarmed after 30 s', { disarmDelayMs: 30_000 }, false],
    ['disarmed after 31 s', { disarmDelayMs: 31_000 }, true],
    ['outside the zones', { deviceHasZones: true }, false],
    ['inside a zone', { deviceHasZones: true, insideZone: true }, true],
  ])('%s', (_name, overrides, expected) => {
    expect(
      shouldRaiseAlarm(
        { ...detection, ...overrides },
        { exitDelaySec: 60, zonesOnly: true },
      ),
    ).toBe(expected);
  });
});

describe('contact phone numbers', () => {
  test.each([
    ' +1 (212) 555-0123 ',
    '+1.212.555.0123',
    '\u202a+1\u00a0212\u2011555\u20110123\u202c',
  ])('%j is dialled as +12125550123', phone => {
    expect(
      getDialString(
        verificationContactSchema.parse({ name: 'Ana', phone }).phone,
      ),
    ).toBe('+12125550123');
  });

  test.each(['911', 'call Ana', '212+5550123'])('%j is refused', phone => {
    expect(
      verificationContactSchema.safeParse({ name: 'Ana', phone }).success,
    ).toBe(false);
  });
});
