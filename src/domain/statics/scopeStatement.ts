export const SCOPE_STATEMENT =
  'This result covers stem breakage at the measured sections. It does not cover uprooting, forks, branches, torsion, shell buckling or the weight of a leaning tree.';
