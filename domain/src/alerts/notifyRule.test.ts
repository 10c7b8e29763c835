import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { normalizeDetections } from '../events/detections';
import { isHigherLabel, type Label, LABELS } from '../events/labels';
import {
  decideNotification,
  LATE_EVENT_AGE_MS,
  type NotifyRuleEvent,
  type NotifyRuleRecipient,
  type NotifyRuleResult,
  QUIET_PERIOD_MS,
} from './notifyRule';

function decide(
  labels: Label[],
  overrides: Partial<NotifyRuleEvent & NotifyRuleRecipient> = {},
) {
  const input = {
    detections: labels.map(label => ({ label, zoneIds: [] })),
    ageMs: 0,
    modeNotifies: true,
    hasZones: false,
    disabledLabels: [],
    isSnoozed: false,
    notifiedLabels: [],
    lastSounded: null,
    ...overrides,
  };
  return decideNotification(input, input);
}

function isPush(result: NotifyRuleResult | null): result is NotifyRuleResult {
  return ['sounded', 'quiet', 'summary'].includes(result?.reason ?? '');
}

describe('examples', () => {
  const snoozed = { isSnoozed: true };
  const outsideZones = { ...snoozed, hasZones: true };
  const disabled = { ...outsideZones, disabledLabels: ['person' as const] };

  test.each([
    ['mode', { ...disabled, modeNotifies: false }],
    ['preference', disabled],
    ['zone', outsideZones],
    ['snooze', snoozed],
    ['sounded', {}],
  ])('the first rule that applies is the reason: %s', (reason, overrides) => {
    expect(decide(['person'], overrides)?.reason).toBe(reason);
  });

  test('a lower label notifies when the higher one is turned off', () => {
    expect(
      decide(['person', 'vehicle'], { disabledLabels: ['person'] }),
    ).toMatchObject({ label: 'vehicle', reason: 'sounded' });
  });

  test('a package notifies after a person in the same event', () => {
    expect(
      decide(['person', 'package'], { notifiedLabels: ['person'] })?.label,
    ).toBe('package');
  });

  test.each([
    [QUIET_PERIOD_MS - 1, 'quiet'],
    [QUIET_PERIOD_MS, 'sounded'],
  ])(
    '%i ms after the same label sounded, the reason is %s',
    (ageMs, reason) => {
      const lastSounded = { label: 'person', ageMs } as const;
      expect(decide(['person'], { lastSounded })?.reason).toBe(reason);
    },
  );

  test.each([
    [LATE_EVENT_AGE_MS, 'sounded'],
    [LATE_EVENT_AGE_MS + 1, 'summary'],
  ])('for an event that is %i ms old, the reason is %s', (ageMs, reason) => {
    expect(decide(['person'], { ageMs })?.reason).toBe(reason);
  });
});

describe('properties', () => {
  const anyLabel = fc.constantFrom(...LABELS);
  const anyDetections = fc.array(
    fc.record({ label: anyLabel, zoneIds: fc.subarray(['porch', 'drive']) }),
    { minLength: 1 },
  );
  const anyEvent = fc.record({
    detections: anyDetections.map(detections =>
      normalizeDetections(detections, true),
    ),
    ageMs: fc.nat(2 * LATE_EVENT_AGE_MS),
    modeNotifies: fc.boolean(),
    hasZones: fc.boolean(),
  });
  const anyRecipient = fc.record({
    disabledLabels: fc.subarray([...LABELS]),
    isSnoozed: fc.boolean(),
    notifiedLabels: fc.constant<Label[]>([]),
    lastSounded: fc.option(
      fc.record({ label: anyLabel, ageMs: fc.nat(2 * QUIET_PERIOD_MS) }),
    ),
  });
  const RUNS = { numRuns: 1000 };

  test('the first push is for the highest label that passes every rule', () => {
    fc.assert(
      fc.property(anyEvent, anyRecipient, (event, recipient) => {
        const expected = event.detections.find(
          ({ label, zoneIds }) =>
            event.modeNotifies &&
            !recipient.disabledLabels.includes(label) &&
            (label === 'ring' ||
              (!recipient.isSnoozed &&
                (!event.hasZones || zoneIds.length > 0))),
        );
        const result = decideNotification(event, recipient);
        expect(isPush(result) ? result.label : undefined).toBe(expected?.label);
      }),
      RUNS,
    );
  });

  test('a repeated report never pushes again', () => {
    fc.assert(
      fc.property(anyEvent, anyRecipient, (event, recipient) => {
        const { notifiedLabels } = decideNotification(event, recipient)!;
        return !isPush(
          decideNotification(event, { ...recipient, notifiedLabels }),
        );
      }),
      RUNS,
    );
  });

  test('as an event grows, each push is a higher label or its first package', () => {
    fc.assert(
      fc.property(anyDetections, fc.boolean(), (detections, hasZones) => {
        const pushedLabels: Label[] = [];
        let notifiedLabels: Label[] = [];
        for (let count = 1; count <= detections.length; count++) {
          const result = decide([], {
            detections: normalizeDetections(detections.slice(0, count), true),
            hasZones,
            notifiedLabels,
          });
          if (isPush(result)) {
            const { label } = result;
            expect(pushedLabels).not.toContain(label);
            expect(
              label === 'package' ||
                pushedLabels.every(pushed => isHigherLabel(label, pushed)),
            ).toBe(true);
            pushedLabels.push(label);
            ({ notifiedLabels } = result);
          }
        }
      }),
      RUNS,
    );
  });

  test('a ring sounds despite zones, snooze and any earlier push', () => {
    fc.assert(
      fc.property(anyRecipient, fc.boolean(), (recipient, hasZones) => {
        const result = decide(['ring'], {
          ...recipient,
          hasZones,
          disabledLabels: [],
        });
        return result?.reason === 'sounded';
      }),
    );
  });

  test('a label above the last one that sounded always sounds', () => {
    fc.assert(
      fc.property(
        anyLabel,
        anyLabel,
        fc.nat(QUIET_PERIOD_MS),
        (label, lastLabel, ageMs) => {
          fc.pre(isHigherLabel(label, lastLabel));
          return (
            decide([label], { lastSounded: { label: lastLabel, ageMs } })
              ?.reason === 'sounded'
          );
        },
      ),
    );
  });

  test('without a plan only ring and motion remain, outside every zone', () => {
    fc.assert(
      fc.property(anyDetections, detections => {
        const normalized = normalizeDetections(detections, false);
        expect(normalized.map(({ label }) => label).join()).toMatch(
          /^(ring|motion|ring,motion)$/,
        );
        expect(normalized.flatMap(({ zoneIds }) => zoneIds)).toEqual([]);
      }),
    );
  });
});
