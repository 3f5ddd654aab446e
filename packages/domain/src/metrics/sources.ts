/** Where each range and piece of advice comes from, as shown to users. */
export const sources = {
  bloodPressure: 'AHA/ACC high blood pressure guideline, 2017 and 2025',
  severePressure: 'US National Heart, Lung, and Blood Institute; American Heart Association',
  lowPressure: 'NHS, Low blood pressure, 2023',
  pregnancyPressure: 'Preeclampsia Foundation, 2020',
  bmi: 'Health Canada, Guidelines for Body Weight Classification in Adults',
  bodyFat: 'Gallagher and others, Am J Clin Nutr, 2000 (provisional ranges)',
  temperature: 'Mayo Clinic, Fever: First aid',
  hypothermia: 'NHS, Hypothermia, 2023',
  restingHr: 'Mayo Clinic; MedlinePlus',
  sleepDuration: 'American Academy of Sleep Medicine, 2015',
  sleepEfficiency: 'National Sleep Foundation, 2017',
  steps: 'Paluch and others, Lancet Public Health, 2022',
} as const;
