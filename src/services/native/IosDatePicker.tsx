import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, PlatformColor, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '../DatePicker';
import { formatPickerDate, parsePickerDates } from './pickerDates';

/** Shows the system calendar in a system sheet, which a downward swipe cancels. */
export function IosDatePicker(props: DatePickerProps) {
  return (
    <Modal
      visible={props.visible}
      animationType="slide"
      presentationStyle="formSheet"
      allowSwipeDismissal
      onRequestClose={() => props.onCancel()}
    >
      <CalendarSheet {...props} />
    </Modal>
  );
}

/** The Modal mounts this on each opening, so the selection always starts at `props.value`. */
function CalendarSheet(props: DatePickerProps) {
  const { value, minimumDate, maximumDate } = parsePickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);
  const systemColors = {
    sheet: { backgroundColor: PlatformColor('systemBackground') },
    title: { color: PlatformColor('label') },
  };

  return (
    <ScrollView style={systemColors.sheet} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Button title={props.cancelLabel} onPress={() => props.onCancel()} />
        <Text accessibilityRole="header" style={[styles.title, systemColors.title]}>
          {props.title}
        </Text>
        <Button
          title={props.confirmLabel}
          onPress={() => props.onConfirm(formatPickerDate(selectedDate))}
        />
      </View>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={props.locale}
        themeVariant={props.colorScheme}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </ScrollView>
  );
}

// The metrics of an iOS navigation bar.
const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: 8 },
  header: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', minHeight: 56 },
  title: { flex: 1, fontSize: 17, fontWeight: '600', textAlign: 'center' },
});
