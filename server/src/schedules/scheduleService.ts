import {
  type Location,
  MAX_SCHEDULE_RULES_PER_LOCATION,
  type Mode,
  type Page,
  type ScheduleRule,
  type ScheduleRuleInput,
} from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError, requireFound } from '../core/errors';
import { hasChanges } from '../core/hasChanges';
import { recordHistory } from '../history/historyService';
import { selectLocation } from '../locations/locationQueries';
import { selectModes } from '../modes/modeQueries';
import { runScheduleEdit } from './scheduleFiringService';
import {
  deleteRule,
  insertRule,
  selectRules,
  updateRule,
  updateScheduleEnabled,
} from './scheduleQueries';

async function getMode(
  tx: Transaction,
  locationId: string,
  modeId: string,
): Promise<Mode> {
  const modes = await selectModes(tx, locationId);
  return requireFound(
    modes.find(({ id }) => id === modeId),
    'mode',
  );
}

export async function listRules(
  { db }: Context,
  locationId: string,
): Promise<Page<ScheduleRule>> {
  return { items: await selectRules(db, locationId) };
}

export async function setScheduleEnabled(
  context: Context,
  caller: LocationCaller,
  enabled: boolean,
): Promise<Location> {
  await runScheduleEdit(context, caller.locationId, async (tx, now) => {
    if ((await selectLocation(tx, caller, now)).scheduleEnabled === enabled) {
      return;
    }
    await updateScheduleEnabled(tx, caller.locationId, enabled);
    await recordHistory(
      tx,
      caller,
      'schedule',
      enabled ? 'Resumed the schedule' : 'Paused the schedule',
      now,
    );
  });
  return selectLocation(context.db, caller, context.clock.now());
}

export function createRule(
  context: Context,
  caller: LocationCaller,
  input: ScheduleRuleInput,
): Promise<ScheduleRule> {
  const { locationId } = caller;
  return runScheduleEdit(context, locationId, async (tx, now) => {
    const mode = await getMode(tx, locationId, input.modeId);
    const rules = await selectRules(tx, locationId);
    // Only the newest can come from a retry. A copy of an older rule matters, because it wins a shared time.
    const newestRule = rules.at(-1);
    if (newestRule && !hasChanges(newestRule, input)) {
      return newestRule;
    }
    if (rules.length >= MAX_SCHEDULE_RULES_PER_LOCATION) {
      throw new ApiError(
        'conflict',
        `A schedule can have at most ${MAX_SCHEDULE_RULES_PER_LOCATION} rules.`,
      );
    }
    await recordHistory(
      tx,
      caller,
      'schedule',
      `Added a rule for ${mode.name} at ${input.startTime}`,
      now,
    );
    return insertRule(tx, locationId, input);
  });
}

export function editRule(
  context: Context,
  caller: LocationCaller,
  ruleId: string,
  input: ScheduleRuleInput,
): Promise<ScheduleRule> {
  const { locationId } = caller;
  return runScheduleEdit(context, locationId, async (tx, now) => {
    const mode = await getMode(tx, locationId, input.modeId);
    const rules = await selectRules(tx, locationId);
    const stored = requireFound(
      rules.find(({ id }) => id === ruleId),
      'rule',
    );
    if (!hasChanges(stored, input)) {
      return stored;
    }
    await recordHistory(
      tx,
      caller,
      'schedule',
      `Changed a rule to ${mode.name} at ${input.startTime}`,
      now,
    );
    return requireFound(
      await updateRule(tx, locationId, ruleId, input),
      'rule',
    );
  });
}

export function removeRule(
  context: Context,
  caller: LocationCaller,
  ruleId: string,
): Promise<void> {
  return runScheduleEdit(context, caller.locationId, async (tx, now) => {
    const rule = requireFound(
      await deleteRule(tx, caller.locationId, ruleId),
      'rule',
    );
    await recordHistory(
      tx,
      caller,
      'schedule',
      `Deleted the rule at ${rule.startTime}`,
      now,
    );
  });
}
