import { useEffect, useState, type ReactNode } from 'react';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import {
  LocationTrackerContext,
  useLocationConsent,
  useLocationTracker,
} from '../../hooks/locationSharing';
import { useGo } from '../../hooks/navigation';
import { LocationTracker } from '../../services/locationTracker';

/** Runs the location tracker for as long as the user is signed in. */
export function LocationSharingProvider({ children }: { children: ReactNode }) {
  const workspace = useWorkspace();
  const { location } = useDevice();
  const [consent] = useLocationConsent();
  const [tracker] = useState(() => new LocationTracker(workspace, location));

  useEffect(() => tracker.setConsent(consent === 'accepted'), [tracker, consent]);
  useEffect(() => {
    tracker.start();
    return () => tracker.stop();
  }, [tracker]);

  return <LocationTrackerContext value={tracker}>{children}</LocationTrackerContext>;
}

/** Asks for consent or permission after a clock-in is saved. Render it inside the navigation container. */
export function LocationConsentPrompt() {
  const go = useGo();
  const tracker = useLocationTracker();
  const [consent] = useLocationConsent();

  useEffect(
    () =>
      tracker.clockedIn.subscribe(() => {
        const { permission } = tracker.state;
        if (consent === 'undecided' && permission !== 'blocked') {
          go.navigate('LocationSharing');
        } else if (consent === 'accepted' && permission === 'requestable') {
          // An "only this time" permission has expired.
          tracker.requestPermission();
        }
      }),
    [tracker, consent, go],
  );

  return null;
}
