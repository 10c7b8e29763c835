import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { SimulatorState } from '../simulatorApi';
import { CameraControls } from './CameraControls';
import { Inbox } from './Inbox';
import { SpareHub } from './SpareHub';

const POLL_INTERVAL_MS = 500;

async function fetchState(): Promise<SimulatorState> {
  const response = await fetch('/api/state');
  return response.json();
}

export function SimulatorPage(): ReactNode {
  const { data: state, isError } = useQuery({
    queryKey: ['state'],
    queryFn: fetchState,
    refetchInterval: POLL_INTERVAL_MS,
  });
  if (!state) {
    return null;
  }
  const notices = isError
    ? ['The simulator has stopped. Start it again with "npm run dev".']
    : state.notices;

  return (
    <main>
      <iframe className="phone" title="Lintel app" src={state.appUrl} />
      <div className="panels">
        <header>
          <h1>Lintel simulator</h1>
          <a href={state.appUrl} target="_blank">
            Open the app alone
          </a>
          <a href={state.consoleUrl} target="_blank">
            Open the agents’ console
          </a>
        </header>
        {notices.map(notice => (
          <p key={notice} className="notice" role="status">
            {notice}
          </p>
        ))}
        <div className="column">
          <Inbox accounts={state.accounts} mails={state.mails} />
          <section>
            <h2>Alarm receiver</h2>
            {state.receiverMessages.length === 0 && (
              <p className="muted">
                Cases that are handed to the alarm centre appear here.
              </p>
            )}
            {state.receiverMessages.map((message, index) => (
              <p key={index} className="item">
                {message}
              </p>
            ))}
          </section>
        </div>
        <div className="column">
          {state.homes.map(home => (
            <section key={home.name}>
              <h2>{home.name}</h2>
              {home.cameras.map(camera => (
                <CameraControls key={camera.id} camera={camera} />
              ))}
            </section>
          ))}
          <SpareHub hub={state.spareHub} />
        </div>
      </div>
    </main>
  );
}
