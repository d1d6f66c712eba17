import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Section } from '@/components/views/Section';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TTextKey } from '@/i18n/translator';
import { canDelay, canReplan, type TReplanAction } from '@/utils/replanning/replanDay';
import type { IReplanTarget } from '@/utils/replanning/timeline';

const DELAYS_MIN = [5, 15, 30];
const ACTIONS: TReplanAction[] = [
  ...DELAYS_MIN.map((delayMin) => ({ type: 'delay' as const, delayMin })),
  { type: 'startNow' }
];

interface IReplanButtonsProps {
  target: IReplanTarget;
  isDisabled?: boolean;
  onReplan: (action: TReplanAction) => void;
}

function getHintKey(target: IReplanTarget): TTextKey {
  const { entry, timeline } = target;
  if (entry.endMin <= timeline.nowMin)
    return canDelay(target) ? 'replan.endedHint' : 'replan.blockedHint';
  if (entry.startMin <= timeline.nowMin) return 'replan.stretchHint';
  return entry.task.fixed ? 'replan.fixedHint' : 'replan.slideHint';
}

export function ReplanButtons({ target, isDisabled, onReplan }: IReplanButtonsProps): ReactElement {
  const { getText } = useLocalizer();
  return (
    <Section heading={getText('replan.runningLate')} caption={getText(getHintKey(target))}>
      <View className="flex-row flex-wrap gap-2">
        {ACTIONS.map((action) => {
          const label =
            action.type === 'delay' ? `+${action.delayMin}` : getText('replan.startNow');
          return (
            <PillButton
              key={label}
              className="grow"
              label={label}
              isDisabled={isDisabled || !canReplan(target, action)}
              onPress={() => onReplan(action)}
            />
          );
        })}
      </View>
    </Section>
  );
}
