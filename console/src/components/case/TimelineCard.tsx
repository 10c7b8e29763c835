import {
  type AgentCase,
  CASE_ENTRY_TITLES,
  caseNoteInputSchema,
  isCaseOpen,
} from '@lintel/domain';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { formatTime } from '../../lib/time';
import { Card } from '../ui/Card';
import { TextField } from '../ui/Fields';
import { Form } from '../ui/Form';

export function TimelineCard({
  agentCase,
}: {
  agentCase: AgentCase;
}): ReactNode {
  const params = { caseId: agentCase.id };
  return (
    <Card title="Timeline" description="The household sees all of this.">
      <ol>
        {agentCase.timeline.map(({ at, kind, actorName, text }, index) => (
          <li
            key={index}
            className="relative ml-1.5 border-l-2 pb-4 pl-5 last:border-transparent last:pb-0"
          >
            <span className="absolute top-0 -left-[7px] size-3 rounded-full bg-primary" />
            <div className="-translate-y-1 text-sm">
              <p className="font-semibold">{CASE_ENTRY_TITLES[kind]}</p>
              <p>{text}</p>
              <p className="text-muted">
                {formatTime(at)}
                {actorName && ` · ${actorName}`}
              </p>
            </div>
          </li>
        ))}
      </ol>
      {isCaseOpen(agentCase) && (
        <Form
          schema={caseNoteInputSchema}
          onSubmit={body => callApi('addCaseNote', { params, body })}
          submitLabel="Send note"
        >
          <TextField name="text" label="Note to the household" multiline />
        </Form>
      )}
    </Card>
  );
}
