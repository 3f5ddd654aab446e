import { sources } from '../metrics/sources';

/** Where each guidance step and suggested target comes from, as shown to users. */
export const guidanceSources = {
  activity: 'WHO guidelines on physical activity and sedentary behaviour, 2020',
  steps: sources.steps,
  cadence: 'Tudor-Locke and others, CADENCE-Adults studies',
  obesity: '2013 AHA/ACC/TOS obesity guideline',
  rateOfLoss: 'NICE; US Centers for Disease Control and Prevention',
  bmi: sources.bmi,
  pressure: 'AHA/ACC high blood pressure guideline, 2025',
  lifestyle: 'ACC/AHA table of non-drug measures for blood pressure',
  homePressure: 'Journal of Clinical Hypertension, 2018;20:1116',
  cuff: 'American Heart Association, Choosing a Home Blood Pressure Monitor, 2016',
  severePressure: sources.severePressure,
  sleepDuration: sources.sleepDuration,
  sleepQuality: sources.sleepEfficiency,
  sleepHabits: 'American Academy of Sleep Medicine, Healthy Sleep Habits, 2017',
  restingBurn: 'Mifflin and others, Am J Clin Nutr, 1990',
  nutrients: 'Institute of Medicine, Dietary Reference Intakes, 2002',
  diet: 'Dietary Guidelines for Americans, 2020–2025',
} as const;
