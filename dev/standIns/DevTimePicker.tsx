import { clamp, range } from 'es-toolkit';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Sheet } from '@/components/sheet/Sheet';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { padToTwoDigits } from '@/lib/dates/isoDate';
import { parseClockTime, toClockTime } from '@/lib/dates/wallClock';
import type { TimePickerProps } from '@/services/timePicker';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import './devTimePicker.css';

const ROW_HEIGHT = 44;

/** Imitates the iOS time wheel, which a browser does not have. */
export function DevTimePicker({ isOpen, title, value, onChange, onClose }: TimePickerProps) {
  const { t, formatTime } = useLocalization();
  const styles = useStyles();
  const { hour, minute } = parseClockTime(value);
  const is24Hour = formatTime('13:00').includes('13');
  const hourIndex = is24Hour ? hour : hour % 12;
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={title} action={{ label: t('common.done'), onPress: onClose }} />
      <View style={styles.wheels}>
        <View style={styles.selection} />
        <Wheel
          label="Hour"
          options={is24Hour ? range(24).map(padToTwoDigits) : [12, ...range(1, 12)].map(String)}
          selectedIndex={hourIndex}
          onSelect={(index) => onChange(toClockTime(hour - hourIndex + index, minute))}
        />
        <Wheel
          label="Minute"
          options={range(60).map(padToTwoDigits)}
          selectedIndex={minute}
          onSelect={(index) => onChange(toClockTime(hour, index))}
        />
        {!is24Hour && (
          <Wheel
            label="AM or PM"
            options={['AM', 'PM']}
            selectedIndex={Math.floor(hour / 12)}
            onSelect={(index) => onChange(toClockTime(index * 12 + hourIndex, minute))}
          />
        )}
      </View>
    </Sheet>
  );
}

interface WheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Wheel({ label, options, selectedIndex, onSelect }: WheelProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToIndex(index: number) {
    scrollRef.current?.scrollTo({ y: index * ROW_HEIGHT, animated: false });
  }

  function selectAtOffset(offsetY: number) {
    const index = clamp(Math.round(offsetY / ROW_HEIGHT), 0, options.length - 1);
    if (index !== selectedIndex) onSelect(index);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="time-wheel"
      role="radiogroup"
      aria-label={label}
      scrollEventThrottle={16}
      onLayout={() => scrollToIndex(selectedIndex)}
      onScroll={({ nativeEvent }) => selectAtOffset(nativeEvent.contentOffset.y)}
      style={styles.wheel}
      contentContainerStyle={styles.options}
    >
      {options.map((option, index) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => scrollToIndex(index)}
          style={styles.option}
        >
          <Text color={index === selectedIndex ? 'text' : 'secondaryText'} style={styles.digits}>
            {option}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  wheels: { height: 5 * ROW_HEIGHT, flexDirection: 'row', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    top: 2 * ROW_HEIGHT,
    width: '100%',
    height: ROW_HEIGHT,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  wheel: { flexGrow: 0, width: 72 },
  options: { paddingVertical: 2 * ROW_HEIGHT },
  option: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  digits: { fontSize: 22, fontVariant: ['tabular-nums'] },
}));
