export const bmiOf = (weightKg: number, heightCm: number): number => weightKg / (heightCm / 100) ** 2;

export const weightKgAtBmi = (bmi: number, heightCm: number): number => bmi * (heightCm / 100) ** 2;
