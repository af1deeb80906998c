import { Button, Capsule, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  buttonStyle,
  controlSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { LiveFrame } from '../../../core/journey/liveDisplay';

export type ActivityProps = LiveFrame & { nextStepTarget: string };

/**
 * Babel turns this function into a string that the widget extension runs on its own, so it can use
 * only its arguments and @expo/ui. Text keeps the system's colour, which suits any ground.
 */
export function activityLayout(
  step: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  type TextStyle = 'title2' | 'headline' | 'subheadline' | 'footnote' | 'caption2';

  const isArriving = environment.isStale || Date.now() >= step.endsAt;
  const boarding = step.platform ? `${step.platform} · ${step.direction}` : step.direction;

  const text = (words: string, textStyle: TextStyle, lines: number) => (
    <Text modifiers={[font({ textStyle }), lineLimit(lines), minimumScaleFactor(0.7)]}>
      {words}
    </Text>
  );

  // A timer takes all the width on offer, so it is given a limit.
  const countdown = (textStyle: TextStyle, maxWidth: number) => (
    <Text
      timerInterval={
        isArriving ? undefined : { lower: new Date(step.startsAt), upper: new Date(step.endsAt) }
      }
      countsDown
      modifiers={[
        font({ textStyle, weight: 'bold' }),
        monospacedDigit(),
        lineLimit(1),
        minimumScaleFactor(0.5),
        multilineTextAlignment('trailing'),
        frame({ maxWidth, alignment: 'trailing' }),
      ]}
    >
      {step.words.arriving}
    </Text>
  );

  const heading = (textStyle: TextStyle) => (
    <HStack spacing={6}>
      <Capsule modifiers={[foregroundStyle(step.colour), frame({ width: 5, height: 18 })]} />
      {text(step.title, textStyle, 1)}
    </HStack>
  );

  const details = (
    <HStack spacing={8}>
      <VStack alignment="leading" spacing={2}>
        {text(boarding, 'subheadline', 2)}
        {text(step.nextChange, 'footnote', 2)}
      </VStack>
      <Spacer minLength={0} />
      <Button
        target={step.nextStepTarget}
        label={step.words.nextStep}
        modifiers={[buttonStyle('bordered'), controlSize('large'), layoutPriority(1)]}
      />
    </HStack>
  );

  return {
    banner: (
      <VStack alignment="leading" spacing={6} modifiers={[padding({ all: 14 })]}>
        <HStack>
          {heading('headline')}
          <Spacer />
          {countdown('title2', 96)}
        </HStack>
        {details}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={0} modifiers={[padding({ all: 6 })]}>
        <HStack>
          {heading('footnote')}
          <Spacer minLength={0} />
          {countdown('footnote', 52)}
        </HStack>
        <HStack spacing={4}>
          <VStack alignment="leading" spacing={0}>
            {text(boarding, 'caption2', 2)}
            {text(step.nextChange, 'caption2', 2)}
          </VStack>
          <Spacer minLength={0} />
          <Button
            target={step.nextStepTarget}
            modifiers={[buttonStyle('plain'), accessibilityLabel(step.words.nextStep)]}
          >
            <Image systemName="arrow.right.circle.fill" size={30} />
          </Button>
        </HStack>
      </VStack>
    ),
    compactLeading: <HStack modifiers={[frame({ maxWidth: 84 })]}>{heading('caption2')}</HStack>,
    compactTrailing: countdown('footnote', 52),
    minimal: countdown('caption2', 34),
    expandedLeading: <Image systemName="tram.fill.tunnel" modifiers={[padding({ all: 6 })]} />,
    expandedCenter: heading('headline'),
    expandedTrailing: countdown('title2', 80),
    expandedBottom: details,
  };
}
