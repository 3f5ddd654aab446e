import type { Phone } from '../support/phone';

export const setLargeText = (phone: Phone, isEnabled: boolean) =>
  phone.panel('Display').getByLabel('Text at 200%').setChecked(isEnabled);

export const setPhoneWidth = (phone: Phone, widthPx: number) =>
  phone.page.addStyleTag({ content: `body { width: ${widthPx}px !important }` });
