import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { FORM_STEPS, type FormStep } from '@/lib/listing-form/steps';

const CIRCLE_CLASSES = { done: 'bg-white', current: 'bg-gold', upcoming: 'bg-white/15' };

interface StepIndicatorProps {
  currentStep: FormStep;
  disabled: boolean;
  onSelect: (step: FormStep) => void;
}

export function StepIndicator({ currentStep, disabled, onSelect }: StepIndicatorProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const currentIndex = FORM_STEPS.indexOf(currentStep);

  /** Half of the line that leads to the step at `index`. */
  function renderConnector(index: number) {
    const isBetweenSteps = index > 0 && index < FORM_STEPS.length;
    const colorClassName = index <= currentIndex ? 'bg-white' : 'bg-white/15';
    return <View className={clsx('h-0.5 flex-1', isBetweenSteps && colorClassName)} />;
  }

  return (
    <View role="tablist" className="flex-row px-1 pb-2.5">
      {FORM_STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        const otherState = index < currentIndex ? 'done' : 'upcoming';
        const state = isCurrent ? 'current' : otherState;
        return (
          <Pressable
            key={step}
            role="tab"
            aria-label={t(`listingForm.steps.${step}`)}
            aria-selected={isCurrent}
            disabled={disabled}
            className="min-h-11 flex-1 gap-1 active:opacity-70"
            onPress={() => onSelect(step)}
          >
            <View className="flex-row items-center gap-1">
              {renderConnector(index)}
              <View
                className={clsx(
                  'size-7 items-center justify-center rounded-full',
                  CIRCLE_CLASSES[state],
                )}
              >
                {state === 'done' ? (
                  <Icon icon={Check} size={16} color="navy" strokeWidth={3} />
                ) : (
                  <Text
                    variant="chip"
                    weight="bold"
                    color={isCurrent ? 'navy' : 'on-navy'}
                    maxFontSizeMultiplier={1.2}
                  >
                    {formatNumber(index + 1)}
                  </Text>
                )}
              </View>
              {renderConnector(index + 1)}
            </View>
            <Text
              variant="micro"
              align="center"
              weight={isCurrent ? 'bold' : 'medium'}
              color={isCurrent ? 'on-navy' : 'on-navy-muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`listingForm.steps.${step}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
