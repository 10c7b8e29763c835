import { randomUUID } from 'node:crypto';
import { type CameraContext, getCameraTime } from '../cameraContext';
import { buildFault, type SoapOperations } from './soap';

const PULL_TIMEOUT_MS = 20_000;
const SUBSCRIPTION_LIFETIME_MS = 120_000;
const UNKNOWN_SUBSCRIPTION = buildFault('InvalidArgVal', 'Resource unknown');

interface PullPoint {
  messages: string[];
  /** Ends the pending PullMessages request. */
  finishPull?(): void;
}

function buildVisitorMessage(
  camera: CameraContext,
  operation: 'Initialized' | 'Changed',
  pressed: boolean,
): string {
  return `<wsnt:NotificationMessage>
    <wsnt:Topic Dialect="http://www.onvif.org/ver10/tev/topicExpression/ConcreteSet">tns1:RuleEngine/MyRuleDetector/Visitor</wsnt:Topic>
    <wsnt:Message><tt:Message UtcTime="${getCameraTime(camera).toISOString()}" PropertyOperation="${operation}">
      <tt:Source><tt:SimpleItem Name="Source" Value="000"/></tt:Source>
      <tt:Data><tt:SimpleItem Name="State" Value="${pressed}"/></tt:Data>
    </tt:Message></wsnt:Message>
  </wsnt:NotificationMessage>`;
}

function buildLifetime(camera: CameraContext, prefix: string): string {
  const now = getCameraTime(camera);
  const end = new Date(now.getTime() + SUBSCRIPTION_LIFETIME_MS);
  return `<${prefix}:CurrentTime>${now.toISOString()}</${prefix}:CurrentTime>
    <${prefix}:TerminationTime>${end.toISOString()}</${prefix}:TerminationTime>`;
}

function buildTopicSet({ model }: CameraContext): string {
  const listsVisitor =
    model.features.includes('ring') && model.protocol !== 'dahua';
  return `<wstop:TopicSet><tns1:RuleEngine>
    <CellMotionDetector><Motion wstop:topic="true"/></CellMotionDetector>
    ${listsVisitor ? '<MyRuleDetector><Visitor wstop:topic="true"/></MyRuleDetector>' : ''}
  </tns1:RuleEngine></wstop:TopicSet>`;
}

export function createEventOperations(camera: CameraContext): SoapOperations {
  const pullPoints = new Map<string, PullPoint>();

  function deletePullPoint(path: string): void {
    pullPoints.get(path)?.finishPull?.();
    if (pullPoints.delete(path)) {
      camera.state.eventSubscriptionCount--;
    }
  }

  camera.events.on('forgetSubscriptions', () =>
    [...pullPoints.keys()].forEach(deletePullPoint),
  );
  camera.events.on('ring', () => {
    for (const pullPoint of pullPoints.values()) {
      pullPoint.messages.push(
        buildVisitorMessage(camera, 'Changed', true),
        buildVisitorMessage(camera, 'Changed', false),
      );
      pullPoint.finishPull?.();
    }
  });

  return {
    GetEventProperties: () =>
      `<tev:GetEventPropertiesResponse>${buildTopicSet(camera)}</tev:GetEventPropertiesResponse>`,

    CreatePullPointSubscription({ origin }) {
      const path = `/onvif/pull_point/${randomUUID()}`;
      const messages = [buildVisitorMessage(camera, 'Initialized', false)];
      pullPoints.set(path, { messages });
      camera.state.eventSubscriptionCount++;
      return `<tev:CreatePullPointSubscriptionResponse>
        <tev:SubscriptionReference><wsa:Address>${origin}${path}</wsa:Address></tev:SubscriptionReference>
        ${buildLifetime(camera, 'wsnt')}
      </tev:CreatePullPointSubscriptionResponse>`;
    },

    async PullMessages({ path }) {
      const pullPoint = pullPoints.get(path);
      if (!pullPoint) {
        return UNKNOWN_SUBSCRIPTION;
      }
      if (pullPoint.messages.length === 0) {
        await new Promise<void>(resolve => {
          pullPoint.finishPull = resolve;
          setTimeout(resolve, PULL_TIMEOUT_MS).unref();
        });
      }
      return `<tev:PullMessagesResponse>${buildLifetime(camera, 'tev')}${pullPoint.messages.splice(0).join('')}</tev:PullMessagesResponse>`;
    },

    Renew({ path }) {
      if (!pullPoints.has(path)) {
        return UNKNOWN_SUBSCRIPTION;
      }
      camera.state.subscriptionRenewalCount++;
      return `<wsnt:RenewResponse>${buildLifetime(camera, 'wsnt')}</wsnt:RenewResponse>`;
    },

    Unsubscribe({ path }) {
      deletePullPoint(path);
      return '<wsnt:UnsubscribeResponse/>';
    },
  };
}
