import { ui } from '../store/ui';
import { useAppDispatch, useAppSelector } from './contexts';

/** Like `useState`, for a choice that this user finds again the next time that they open the app. */
export function useRemembered<T>(key: string, initial: T): [T, (value: T) => void] {
  const dispatch = useAppDispatch();
  const held = useAppSelector(state => state.ui[key]) as T | undefined;
  return [held ?? initial, value => dispatch(ui.actions.remembered({ key, value }))];
}
