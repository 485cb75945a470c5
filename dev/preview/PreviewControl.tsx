import type { CSSProperties, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { LocationResult } from '../../src/services/services';
import { createFoundLocation, type FeedBehaviour, POSITIONS } from './previewSettings';
import type { PreviewStore } from './previewStore';

const LOCATION_CHOICES: Record<string, LocationResult> = {
  ...Object.fromEntries(
    Object.entries(POSITIONS).map(([name, position]) => [name, createFoundLocation(position)]),
  ),
  'Bengaluru, approximate': createFoundLocation(POSITIONS.Bengaluru, true),
  'Permission denied': { status: 'denied' },
  'Permission blocked': { status: 'blocked' },
  'Services off': { status: 'servicesOff' },
  Timeout: { status: 'timeout' },
};
const NETWORK_CHOICES = { Online: true, Offline: false };
const FEED_CHOICES: Record<string, FeedBehaviour> = {
  Normal: 'normal',
  'Answers 500': 'error',
  Slow: 'slow',
};
const LINKING_CHOICES = { Succeed: true, Fail: false };

/** A tab at the left edge of the browser preview that opens the stand-ins' settings. */
export function PreviewControl({ store }: { store: PreviewStore }): ReactElement | null {
  const { settings, linkingCalls, updateSettings } = useStore(store);
  const lastLinkingCall = linkingCalls.at(-1);

  if (!settings.isControlVisible) return null;
  return (
    <details style={PANEL_STYLE}>
      <summary style={TAB_STYLE}>
        Dev{linkingCalls.length > 0 && ` (${linkingCalls.length})`}
      </summary>
      <div style={FORM_STYLE}>
        <ChoiceField
          label="Location"
          choices={LOCATION_CHOICES}
          value={settings.location}
          onChange={(location) => updateSettings({ location })}
        />
        <ChoiceField
          label="Network"
          choices={NETWORK_CHOICES}
          value={settings.isOnline}
          onChange={(isOnline) => updateSettings({ isOnline })}
        />
        <ChoiceField
          label="Feed"
          choices={FEED_CHOICES}
          value={settings.feedBehaviour}
          onChange={(feedBehaviour) => updateSettings({ feedBehaviour })}
        />
        <ChoiceField
          label="Links"
          choices={LINKING_CHOICES}
          value={settings.isLinkingAvailable}
          onChange={(isLinkingAvailable) => updateSettings({ isLinkingAvailable })}
        />
        {lastLinkingCall && <output>Last link: {JSON.stringify(lastLinkingCall)}</output>}
      </div>
    </details>
  );
}

interface ChoiceFieldProps<Value> {
  label: string;
  /** Keyed by the option's text. */
  choices: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

function ChoiceField<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const names = Object.keys(choices);
  const selectedName = names.find(
    (name) => JSON.stringify(choices[name]) === JSON.stringify(value),
  );
  return (
    <label style={FIELD_STYLE}>
      {label}
      <select
        style={SELECT_STYLE}
        value={selectedName}
        onChange={(event) => onChange(choices[event.target.value])}
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: '38%',
  left: 0,
  zIndex: 1000,
  borderRadius: '0 6px 6px 0',
  background: 'rgb(30 30 30 / 85%)',
  color: 'white',
  font: '12px system-ui, sans-serif',
};
const TAB_STYLE: CSSProperties = {
  padding: '8px 0',
  lineHeight: '15px',
  listStyle: 'none',
  writingMode: 'vertical-rl',
  cursor: 'pointer',
};
const FORM_STYLE: CSSProperties = {
  display: 'grid',
  gap: 8,
  width: 250,
  padding: '0 10px 10px',
  overflowWrap: 'anywhere',
};
const FIELD_STYLE: CSSProperties = {
  display: 'flex',
  justifyContent: 'space-between',
  alignItems: 'center',
};
const SELECT_STYLE: CSSProperties = { width: 165, padding: 4, background: 'white', color: 'black' };
