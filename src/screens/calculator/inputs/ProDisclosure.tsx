import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '../../../components/buttons/ActionRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { useAppState } from '../../../db/hooks';
import { selectIsPro } from '../../../db/selectors';
import { useOpenPaywall } from '../../navigation/routes';

interface ProDisclosureProps {
  label: string;
  summary: string;
  hint?: string;
  isSet: boolean;
  clearLabel: string;
  onClear(): void;
  children: ReactNode;
}

/** One row for optional Pro inputs, which expands to edit them. Clearing them needs no Pro. */
export function ProDisclosure({
  label,
  summary,
  hint,
  isSet,
  clearLabel,
  onClear,
  children,
}: ProDisclosureProps): ReactElement {
  const isPro = useAppState(selectIsPro);
  const openPaywall = useOpenPaywall();
  const [isExpanded, setIsExpanded] = useState(false);

  function clearInputs(): void {
    setIsExpanded(false);
    onClear();
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.summary}>
          <ActionRow
            label={label}
            value={summary}
            hint={isExpanded ? undefined : hint}
            trailingIcon={isExpanded ? ChevronUp : ChevronDown}
            isLocked={!isPro}
            isExpanded={isPro ? isExpanded : undefined}
            onPress={isPro ? () => setIsExpanded(!isExpanded) : openPaywall}
          />
        </View>
        {isSet && <IconButton icon={X} color="accent" label={clearLabel} onPress={clearInputs} />}
      </View>
      {isPro && isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
