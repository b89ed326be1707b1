import { type Feedback, FEEDBACK_CATEGORIES } from '@konin-biyori/api-contract';
import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Text } from '@/components/ui';
import { getFontStyle, radius, space, useTheme } from '@/theme';

type Category = Feedback['category'];

const IOS_WHEEL_HEIGHT = 120;
/** The picker's rows have a fixed height. */
const MAX_FONT_SCALE = 1.4;

export function CategoryPicker({
  value,
  onChange,
}: {
  value: Category;
  onChange: (value: Category) => void;
}) {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const { fontFamily, fontSize } = getFontStyle('reading', Math.min(fontScale, MAX_FONT_SCALE));
  // The picker follows the system's theme, which may differ from the app's.
  const itemStyle = {
    fontFamily,
    fontSize,
    color: colors.text,
    backgroundColor: colors.background,
  };

  return (
    <Column gap="xs">
      <Text variant="cell" color="secondary" isBold>
        {t('contact.category')}
      </Text>
      <View style={[styles.frame, { borderColor: colors.inputBorder }]}>
        <Picker
          accessibilityLabel={t('contact.category')}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(category) => onChange(category)}
          dropdownIconColor={colors.secondary}
          itemStyle={[itemStyle, styles.wheel]}
          style={[itemStyle, styles.picker]}
        >
          {FEEDBACK_CATEGORIES.map((category) => (
            <Picker.Item
              key={category}
              value={category}
              label={t(`contact.categories.${category}`)}
              color={colors.text}
              style={itemStyle}
            />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1.5,
    borderRadius: radius.control,
    overflow: 'hidden',
    paddingHorizontal: space.md,
  },
  picker: { minHeight: 52, borderWidth: 0 },
  wheel: { height: IOS_WHEEL_HEIGHT },
});
