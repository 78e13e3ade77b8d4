import { difference, xor } from 'es-toolkit';
import { useMemo } from 'react';
import type { TeamPosition } from '@jobwren/domain/location/positions';
import { useMe, useStaff } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useSharingStatus } from '../../hooks/locationSharing';
import { useRemembered } from '../../hooks/remembered';
import { useNow } from '../../hooks/time';
import { getLayersForRole, type Layer } from './layers';
import { buildRecordPins, buildTeamPin } from './pins';

export function useLayers() {
  const availableLayers = getLayersForRole(useMe().role);
  const [hiddenLayers, setHiddenLayers] = useRemembered<Layer[]>('map/hiddenLayers', []);
  return {
    availableLayers,
    visibleLayers: difference(availableLayers, hiddenLayers),
    toggleLayer: (layer: Layer) => setHiddenLayers(xor(hiddenLayers, [layer])),
  };
}

export function useMapPins(layers: Layer[], positions: TeamPosition[]) {
  const me = useMe();
  const staff = useStaff();
  const now = useNow(30);
  const recordPins = useLocal(['mapPins', layers], records => buildRecordPins(records, layers));
  const showsTeam = layers.includes('team');
  // A device that is sharing already draws its own position as a dot.
  const omittedUserId = useSharingStatus() === 'sharing' ? me.id : null;

  const teamPins = useMemo(
    () =>
      positions.flatMap(position => {
        const user = staff.find(({ id }) => id === position.userId && id !== omittedUserId);
        return showsTeam && user ? buildTeamPin(user, position, now) : [];
      }),
    [positions, staff, omittedUserId, showsTeam, now],
  );
  const pins = useMemo(() => [...teamPins, ...recordPins], [teamPins, recordPins]);
  return { pins, teamPins };
}
