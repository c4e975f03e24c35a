import { useProGate } from './useProGate';
import { useAppState, useRuntime, useTextContext } from '../../db/hooks';

const MOVES = [
  { name: 'moveUp', offset: -1 },
  { name: 'moveDown', offset: 1 },
] as const;

interface MoveAction {
  name: (typeof MOVES)[number]['name'];
  label: string;
  moveProfile(): void;
}

/** Returns the possible one-row moves: the alternative to dragging, for menus and screen readers. */
export function useMoveActions(profileId: string): MoveAction[] {
  const { t } = useTextContext();
  const { actions } = useRuntime();
  const { runWithPro } = useProGate();
  const index = useAppState((state) => state.profiles.findIndex(({ id }) => id === profileId));
  const profileCount = useAppState((state) => state.profiles.length);
  return MOVES.filter(({ offset }) => index + offset >= 0 && index + offset < profileCount).map(
    ({ name, offset }) => ({
      name,
      label: t(`profiles.${name}`),
      moveProfile: () => runWithPro(() => actions.moveProfile(profileId, index + offset)),
    }),
  );
}
