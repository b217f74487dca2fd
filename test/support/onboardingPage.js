import { pressButton } from './tabsPage.js';
import { createEmailAddress } from './users.js';

export const BUSINESS_NAME = 'Rivera Painting';

const getField = (page, name) => page.getByRole('textbox', { name });

/** Creates an account on the Welcome screen, and returns its email address. */
export const signUp = async page => {
  const email = createEmailAddress();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('first-password');
  await pressButton(page, 'Continue');
  await getField(page, 'Business name').waitFor();
  return email;
};

export const advanceToTradeStep = async page => {
  await getField(page, 'Business name').fill(BUSINESS_NAME);
  await pressButton(page, 'Next');
  await page.getByText('Step 2 of 4').waitFor();
};

export const advanceToMoneyStep = async page => {
  await advanceToTradeStep(page);
  await page.getByRole('radio', { name: 'Painting' }).click();
  await pressButton(page, 'Next');
  await page.getByText('Step 3 of 4').waitFor();
};

export const finishFromMoneyStep = async page => {
  await pressButton(page, 'Next');
  await pressButton(page, 'Finish');
};

/** Takes a fresh install to the Dashboard of a painter on the free plan, with no tax. */
export const onboardPainter = async page => {
  await signUp(page);
  await advanceToMoneyStep(page);
  await finishFromMoneyStep(page);
  await pressButton(page, 'Continue with the free plan');
};
