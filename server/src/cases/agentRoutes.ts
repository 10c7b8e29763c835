import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import {
  addCaseNote,
  claimCase,
  closeCase,
  confirmAlarm,
  dispatchCase,
  releaseCase,
} from './agentService';
import { openCaseClip, startAgentLiveSession } from './agentVideoService';
import { wakeQueuePolls, getAgentCase, watchQueue } from './queueService';
import { checkSafeWord } from './safeWordCheckService';

export function registerAgentCases(host: FeatureHost): void {
  const { context, handleRoute } = host;
  let isClosing = false;
  handleRoute(routes.watchQueue, ({ caller, query }) =>
    watchQueue(
      context,
      caller,
      ({ revision }) => isClosing || revision !== query.revision,
    ),
  );
  handleRoute(routes.getAgentCase, ({ caller, params }) =>
    getAgentCase(context, caller, params.caseId),
  );
  handleRoute(routes.claimCase, ({ caller, params }) =>
    claimCase(context, caller, params.caseId),
  );
  handleRoute(routes.releaseCase, ({ caller, params }) =>
    releaseCase(context, caller, params.caseId),
  );
  handleRoute(routes.addCaseNote, ({ caller, params, body }) =>
    addCaseNote(context, caller, params.caseId, body.text),
  );
  handleRoute(routes.checkSafeWord, ({ caller, params, body }) =>
    checkSafeWord(context, caller, params.caseId, body.safeWord),
  );
  handleRoute(routes.confirmAlarm, ({ caller, params }) =>
    confirmAlarm(context, caller, params.caseId),
  );
  handleRoute(routes.dispatchCase, ({ caller, params, body }) =>
    dispatchCase(context, caller, params.caseId, body),
  );
  handleRoute(routes.closeCase, ({ caller, params, body }) =>
    closeCase(context, caller, params.caseId, body),
  );
  handleRoute(routes.openCaseClip, ({ caller, params }) =>
    openCaseClip(context, caller, params),
  );
  handleRoute(routes.startAgentLiveSession, ({ caller, params, body }) =>
    startAgentLiveSession(host, caller, params, body),
  );
  // Waiting polls would delay the shutdown.
  host.onClose(() => {
    isClosing = true;
    wakeQueuePolls(context);
  });
}
