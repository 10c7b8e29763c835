'use client';

import { type AgentCase, getCaseTitle, isCaseOpen } from '@lintel/domain';
import { Lock, SearchX } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { hasErrorReason } from '../../lib/apiClient';
import { useAgentCase } from '../../lib/hooks/useAgentCase';
import { formatTime } from '../../lib/time';
import { PageHeader } from '../layout/PageHeader';
import { QueueLink } from '../layout/QueueLink';
import { ElapsedTime, StatusPill } from '../queue/CaseBadges';
import { CARD_CLASSES } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { CaseActions } from './CaseActions';
import { CaseBanners } from './CaseBanners';
import { AddressCard, ContactsCard } from './PremisesCards';
import { SafeWordCard } from './SafeWordCard';
import { TimelineCard } from './TimelineCard';
import { VideoCard } from './VideoCard';

function describeLock(agentCase: AgentCase): {
  title: string;
  message: string;
} {
  if (!isCaseOpen(agentCase)) {
    return {
      title: 'This case has ended',
      message: 'The address, contacts and video are no longer available.',
    };
  }
  return {
    title: agentCase.agent
      ? `${agentCase.agent.displayName} has this case`
      : 'Claim this case to work on it',
    message: 'Only the agent on a case sees its address, contacts and video.',
  };
}

function CaseDetails({ agentCase }: { agentCase: AgentCase }): ReactNode {
  const { id, premises, timeline } = agentCase;
  if (!premises) {
    return (
      <>
        <div className={CARD_CLASSES}>
          <EmptyState icon={Lock} {...describeLock(agentCase)}>
            <QueueLink />
          </EmptyState>
        </div>
        {timeline.length > 0 && <TimelineCard agentCase={agentCase} />}
      </>
    );
  }
  return (
    <div className="grid grid-cols-1 items-start gap-4 *:grid *:grid-cols-1 *:gap-[inherit] md:grid-cols-[minmax(0,2fr)_minmax(0,3fr)] lg:gap-6">
      <div>
        <AddressCard premises={premises} />
        <ContactsCard contacts={premises.contacts} />
        <SafeWordCard caseId={id} hasSafeWord={premises.hasSafeWord} />
      </div>
      <div>
        <VideoCard caseId={id} premises={premises} />
        <TimelineCard agentCase={agentCase} />
      </div>
    </div>
  );
}

function CaseSummary({
  status,
  createdAt,
  waitingSince,
}: AgentCase): ReactNode {
  return (
    <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
      <StatusPill status={status} />
      Opened {formatTime(createdAt)}
      {waitingSince && (
        <strong className="text-danger">
          Waiting <ElapsedTime since={waitingSince} />
        </strong>
      )}
    </div>
  );
}

function CaseNotFound(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="Case not found"
      message="The link is incomplete, or the case has been deleted."
    >
      <QueueLink />
    </EmptyState>
  );
}

function CaseContent({ caseId }: { caseId: string }): ReactNode {
  const query = useAgentCase(caseId);
  if (hasErrorReason(query.error, 'notFound')) {
    return <CaseNotFound />;
  }
  return (
    <QueryContent query={query}>
      {agentCase => (
        <>
          <PageHeader
            title={`${getCaseTitle(agentCase)} at ${agentCase.locationName}`}
            description={<CaseSummary {...agentCase} />}
          >
            <CaseActions agentCase={agentCase} />
          </PageHeader>
          <CaseBanners agentCase={agentCase} />
          <CaseDetails agentCase={agentCase} />
        </>
      )}
    </QueryContent>
  );
}

export function CasePage(): ReactNode {
  const caseId = useSearchParams().get('id');
  return caseId ? (
    <CaseContent key={caseId} caseId={caseId} />
  ) : (
    <CaseNotFound />
  );
}
