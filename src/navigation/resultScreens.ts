import { CalculationScreen } from '@/screens/assessment/CalculationScreen';
import { CrownReductionScreen } from '@/screens/assessment/CrownReductionScreen';
import { ResultScreen } from '@/screens/assessment/ResultScreen';
import { SectionDetailScreen } from '@/screens/assessment/SectionDetailScreen';
import { SiteAndWindScreen } from '@/screens/assessment/SiteAndWindScreen';
import { FinalResultScreen } from '@/screens/history/FinalResultScreen';

export const resultScreens = {
  SiteAndWind: SiteAndWindScreen,
  Result: ResultScreen,
  FinalResult: FinalResultScreen,
  SectionDetail: SectionDetailScreen,
  Calculation: CalculationScreen,
  CrownReduction: CrownReductionScreen,
};
