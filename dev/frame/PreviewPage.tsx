import { useSyncExternalStore } from 'react';

import {
  DEVICE_SWITCHES,
  getSwitch,
  setSwitch,
  subscribeToSwitches,
  type SwitchName,
  type SwitchValue,
} from '../deviceSwitches';
import { consumeLocationLink } from '../services/links';
import { NotificationList, ShareInput } from './DeviceEvents';
import logoUrl from './logo.svg';
import './previewPage.css';

const VALUE_LABELS: Record<SwitchValue<SwitchName>, string> = {
  online: 'Online',
  offline: 'Offline',
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
  present: 'Present',
  stale: 'Stale',
  missing: 'Missing',
  interrupted: 'Interrupted',
  succeeds: 'Succeeds',
  fails: 'Fails',
  foreground: 'Foreground',
  background: 'Background',
};

const phoneUrl = consumeLocationLink() ?? '/';

interface DeviceSwitchProps {
  name: SwitchName;
  label: string;
}

function DeviceSwitch({ name, label }: DeviceSwitchProps) {
  const selectedValue = useSyncExternalStore(subscribeToSwitches, () =>
    getSwitch(name),
  );
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {DEVICE_SWITCHES[name].map(value => (
          <label key={value}>
            <input
              type="radio"
              name={name}
              checked={value === selectedValue}
              onChange={() => setSwitch(name, value)}
            />
            {VALUE_LABELS[value]}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

/** The app runs in an iframe, so that its window has the dimensions of a phone. */
export function PreviewPage() {
  return (
    <main className="preview">
      <div className="phone">
        <iframe title="Couvert" src={phoneUrl} allow="clipboard-write" />
      </div>
      <aside>
        <h1>
          <img src={logoUrl} alt="" />
          Couvert preview
        </h1>
        <p>
          The phone app with simulated hardware. Test logins are in{' '}
          <code>dev/README.md</code>.
        </p>
        <a
          href={`${import.meta.env.API_URL}/dev`}
          target="_blank"
          rel="noreferrer"
        >
          Open the dev console
          <small>Sign-in codes, letters, sample bills and the fake bank</small>
        </a>
        <DeviceSwitch name="connectivity" label="Connectivity" />
        <DeviceSwitch name="keychain" label="Keychain at launch" />
        <DeviceSwitch name="cameraPermission" label="Camera permission" />
        <DeviceSwitch name="camera" label="Camera" />
        <DeviceSwitch
          name="deviceAuthentication"
          label="Biometrics or passcode"
        />
        <DeviceSwitch name="appState" label="App" />
        <DeviceSwitch
          name="notificationPermission"
          label="Notification permission"
        />
        <NotificationList />
        <ShareInput />
      </aside>
    </main>
  );
}
