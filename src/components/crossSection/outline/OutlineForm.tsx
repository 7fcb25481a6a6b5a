import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormQuantityField } from '@/components/crossSection/FormQuantityField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors } from '@/constants/theme';
import type { MeasuredOutline } from '@/domain/crossSection/createCrossSection';
import { DEFAULT_SECTION_HEIGHTS_M, findSectionAtHeight } from '@/domain/crossSection/sectionList';
import type { CrossSection } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';
import { useSectionScan } from '@/hooks/useSectionScan';
import { useUnits } from '@/hooks/useUnits';

import { createTypedOutline, findHeightError, type OutlineFormValues } from './outlineFormValues';
import { ScanOutlineFields } from './ScanOutlineFields';
import { CircleFields, EllipseFields } from './ShapeFields';

const SOURCE_OPTIONS: Option<OutlineFormValues['source']>[] = [
  { value: 'scan', label: 'Scan' },
  { value: 'circle', label: 'Circle' },
  { value: 'ellipse', label: 'Ellipse' },
  { value: 'drawn', label: 'Blank' },
];

interface OutlineFormProps {
  /** The section whose outline is replaced. Without it the form also asks for a height. */
  section?: CrossSection;
  onSubmit: (outline: MeasuredOutline, heightM: number) => void;
}

export function OutlineForm({ section, onSubmit }: OutlineFormProps): ReactElement {
  const units = useUnits();
  const { assessment } = useDraft();
  const scan = useSectionScan();
  const freeHeightM = DEFAULT_SECTION_HEIGHTS_M.find(
    (value) => !findSectionAtHeight(assessment.crossSections, value),
  );
  const form = useForm<OutlineFormValues>({
    defaultValues: {
      heightM: section?.heightM ?? freeHeightM ?? null,
      source: scan ? 'scan' : 'circle',
      diameterCm: null,
      narrowestDiameterCm: null,
      bearingDeg: null,
    },
  });
  const { control, setValue, handleSubmit } = form;
  const [source, heightM] = useWatch({ control, name: ['source', 'heightM'] });
  const submitLabel = section ? 'Replace outline' : 'Add section';

  function submitForm(scannedOutline?: MeasuredOutline): void {
    void handleSubmit((values) => {
      const outline = scannedOutline ?? {
        outline: createTypedOutline(values),
        outlineSource: values.source,
        outlineMeasuredAt: new Date().toISOString(),
      };
      if (values.heightM !== null) onSubmit(outline, values.heightM);
    })();
  }

  return (
    <>
      {!section && (
        <FormQuantityField
          control={control}
          name="heightM"
          label="Height above ground"
          quantity="length"
          findError={(value) => findHeightError(value, assessment, units)}
        />
      )}
      <SegmentedControl
        label="Start from"
        options={SOURCE_OPTIONS.filter(({ value }) => scan || value !== 'scan')}
        value={source}
        onChange={(value) => setValue('source', value)}
      />
      {source === 'circle' && <CircleFields form={form} />}
      {source === 'ellipse' && <EllipseFields form={form} />}
      {source === 'drawn' && (
        <AppText color={colors.textMuted}>
          Tap or trace the outline on squared paper. Its size comes from the scale, so check the
          mean diameter afterwards.
        </AppText>
      )}
      {source === 'scan' && scan ? (
        <ScanOutlineFields
          scan={scan}
          heightM={heightM}
          section={section}
          submitLabel={submitLabel}
          onSubmit={submitForm}
        />
      ) : (
        <Button label={submitLabel} onPress={() => submitForm()} />
      )}
    </>
  );
}
