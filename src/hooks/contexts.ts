import { createContext, useContext, type Context } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Account, Backend } from '../api/api';
import type { Device } from '../device/device';
import type { Workspace } from '../services/workspace';
import type { AppState, AppStore } from '../store/store';
import { tones } from '../theme';

export const DeviceContext = createContext<Device | null>(null);
export const BackendContext = createContext<(Backend & { serverUrl: string }) | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const CurrentAccountContext = createContext<(Account & { today: string }) | null>(null);
export const AccentContext = createContext<{ strong: string; tint: string }>(tones.teal);

export function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) {
    throw new Error('This hook was used outside its provider.');
  }
  return value;
}

export const useDevice = () => useProvided(DeviceContext);
export const useBackend = () => useProvided(BackendContext);
export const useWorkspace = () => useProvided(WorkspaceContext);
/** The colour of the user's role. */
export const useAccent = () => useContext(AccentContext);

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
