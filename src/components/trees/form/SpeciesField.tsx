import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { findTaxonById, findTaxonByName } from '@/domain/inventory/taxonIndex';
import { searchTaxa } from '@/domain/inventory/taxonSearch';
import { type DefaultWoodStrength, getDefaultWoodStrength } from '@/domain/inventory/woodStrength';
import { useTaxonIndex } from '@/hooks/useTaxonIndex';
import type { TreeFormControl } from '@/hooks/useTreeForm';
import { useUnits } from '@/hooks/useUnits';

import { SpeciesSuggestions } from './SpeciesSuggestions';

const MAX_SUGGESTION_COUNT = 5;

const BASIS_TEXTS: Record<DefaultWoodStrength['woodStrengthBasis'], string> = {
  species: 'for this species',
  genus: 'the lowest in its genus',
  fallback: 'a cautious default',
};

/** Free text with suggestions from the species table. */
export function SpeciesField({ control }: { control: TreeFormControl }): ReactElement {
  const units = useUnits();
  const taxonIndex = useTaxonIndex();
  const {
    field: { ref, value: speciesName, onChange: setSpeciesName },
    fieldState: { error },
  } = useController({ control, name: 'speciesName' });
  const { value: taxonId, onChange: setTaxonId } = useController({
    control,
    name: 'taxonId',
  }).field;
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = isSuggesting ? searchTaxa(taxonIndex, speciesName, MAX_SUGGESTION_COUNT) : [];

  function describeSpecies(): string {
    const taxon = findTaxonById(taxonIndex, taxonId);
    const strength = getDefaultWoodStrength(taxonIndex, { speciesName, taxonId });
    const strengthText = units.formatQuantity('strength', strength.woodStrengthMPa);
    const basisText = BASIS_TEXTS[strength.woodStrengthBasis];
    return `${taxon?.scientificName ?? 'As typed'} · wood strength ${strengthText}, ${basisText}`;
  }

  function closeSuggestions(): void {
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Species"
        icon="leaf"
        placeholder="Common or scientific name"
        autoCorrect={false}
        enterKeyHint="done"
        value={speciesName}
        error={error?.message}
        hint={speciesName.trim() !== '' && suggestions.length === 0 ? describeSpecies() : undefined}
        onChangeText={(text) => {
          setSpeciesName(text);
          setTaxonId(findTaxonByName(taxonIndex, text)?.id ?? null);
          setIsSuggesting(true);
        }}
        onSubmitEditing={closeSuggestions}
      />
      {suggestions.length > 0 && (
        <SpeciesSuggestions
          suggestions={suggestions}
          typedText={speciesName.trim()}
          onPick={({ name, taxon }) => {
            setSpeciesName(name);
            setTaxonId(taxon.id);
            closeSuggestions();
          }}
          onKeepText={closeSuggestions}
        />
      )}
    </>
  );
}
