import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEMPLATE_PREVIEW_SIZE, TemplateCard } from '@/components/templates/TemplateCard';
import {
  BuiltInTemplatePreview,
  SavedTemplatePreview,
} from '@/components/templates/TemplatePreviews';
import { AppText } from '@/components/ui/AppText';
import { FormScrollView, FormSection } from '@/components/ui/FormScrollView';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { TEMPLATE_KINDS, TEMPLATES } from '@/core/templates/templates';
import { formatScale } from '@/core/units/formatScale';
import { useLayoutSize } from '@/hooks/app/useLayoutSize';
import { useTemplatesLogic } from '@/hooks/templates/useTemplatesLogic';
import type { RootStackParams } from '@/types/navigation';

const MIN_CARD_WIDTH = TEMPLATE_PREVIEW_SIZE.width + 2 * SPACING.sm;

function getCardWidth(gridWidth: number): number {
  const availableWidth = gridWidth + SPACING.md;
  const columnCount = Math.max(2, Math.floor(availableWidth / (MIN_CARD_WIDTH + SPACING.md)));
  return Math.floor(availableWidth / columnCount) - SPACING.md;
}

export function TemplatesScreen({
  route,
}: StackScreenProps<RootStackParams, 'Templates'>): ReactElement {
  const { savedTemplates, openBuiltInTemplate, addSavedTemplate, renameTemplate, deleteTemplate } =
    useTemplatesLogic(route.params.projectId);
  const { size, onLayout } = useLayoutSize();
  const cardWidth = size.width > 0 ? getCardWidth(size.width) : MIN_CARD_WIDTH;
  return (
    <Screen>
      <ScreenHeader title="Templates" />
      <FormScrollView isWide>
        <FormSection title="Your templates">
          {savedTemplates.length === 0 && (
            <AppText>
              Choose “Save as template” in any sheet’s menu to use it again in every project.
            </AppText>
          )}
          <View style={styles.grid}>
            {savedTemplates.map((template) => (
              <TemplateCard
                key={template.id}
                name={template.name}
                description={formatScale(template.sheets[0])}
                width={cardWidth}
                onPress={() => addSavedTemplate(template)}
                actions={[
                  {
                    label: 'Rename',
                    icon: 'pencil-outline',
                    onPress: () => renameTemplate(template),
                  },
                  {
                    label: 'Delete',
                    icon: 'trash-can-outline',
                    isDestructive: true,
                    onPress: () => deleteTemplate(template),
                  },
                ]}
              >
                <SavedTemplatePreview templateId={template.id} />
              </TemplateCard>
            ))}
          </View>
        </FormSection>
        <FormSection title="Built in">
          <View onLayout={onLayout} style={styles.grid}>
            {TEMPLATE_KINDS.map((template) => (
              <TemplateCard
                key={template}
                name={TEMPLATES[template].label}
                description={TEMPLATES[template].description}
                width={cardWidth}
                onPress={() => openBuiltInTemplate(template)}
              >
                <BuiltInTemplatePreview template={template} />
              </TemplateCard>
            ))}
          </View>
        </FormSection>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
