import {
  type Location,
  type ScheduleRule,
  type ScheduleRuleInput,
  scheduleRuleInputSchema,
} from '@lintel/domain';
import { routineService } from '../../api/services/routineService';
import { showToast } from '../../utils/toast';
import { type QueryResult, useApiCall } from '../useApiCall';
import type { AsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';
import { useScreenExit } from '../useScreenExit';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const { endpoints } = routineService;

/** Oldest first. */
export function useScheduleRules(
  locationId: string,
): QueryResult<ScheduleRule[]> {
  const query = routineService.useListScheduleRulesQuery({
    params: { locationId },
  });
  return { ...query, data: query.currentData?.items };
}

interface RuleEditor {
  form: SchemaForm<ScheduleRuleInput, ScheduleRuleInput>;
  deletion: AsyncAction;
}

/** Edits `rule`, or a new rule when it is undefined. Saving and deleting close the screen. */
export function useRuleEditor(
  location: Location,
  rule?: ScheduleRule,
): RuleEditor {
  const { closeScreen } = useScreenExit();
  const createRule = useApiCall(endpoints.createScheduleRule);
  const updateRule = useApiCall(endpoints.updateScheduleRule);
  const deleteRule = useApiCall(endpoints.deleteScheduleRule);
  const locationId = location.id;
  const homeMode = location.modes.find(({ kind }) => kind === 'home');

  const form = useSchemaForm({
    schema: scheduleRuleInputSchema,
    defaultValues: rule ?? {
      days: [],
      startTime: '22:00',
      modeId: homeMode?.id,
    },
    async onSubmit(body) {
      if (rule) {
        await updateRule({ params: { locationId, ruleId: rule.id }, body });
      } else {
        await createRule({ params: { locationId }, body });
      }
      if (location.scheduleEnabled) {
        showToast('success', 'Rule saved');
      } else {
        showToast('warning', 'Rule saved', 'The schedule is still paused.');
      }
      closeScreen();
    },
  });

  const deletion = useConfirmedAction(
    {
      title: 'Delete this rule?',
      message: 'The mode will no longer change at this time.',
      confirmLabel: 'Delete',
      failureTitle: 'Could not delete the rule',
    },
    async () => {
      if (rule) {
        await deleteRule({ params: { locationId, ruleId: rule.id } });
        showToast('success', 'Rule deleted');
        closeScreen();
      }
    },
  );

  useUnsavedChangesGuard(form.hasUnsavedChanges && !deletion.isPending);
  return { form, deletion };
}
