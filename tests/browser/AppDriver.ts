import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { adminAuth, adminFirestore } from '@/dev/emulatorAdmin';
import { seedMember } from '@/dev/seed/seedMember';

/** Operates the browser preview as one member, and reads that member's server data. */
export class AppDriver {
  constructor(page, timezone, appleSub = `member-${randomUUID().slice(0, 8)}`) {
    this.page = page;
    this.timezone = timezone;
    this.appleSub = appleSub;
  }

  /** A string must match the whole accessible name. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text) {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  getEditor() {
    return this.page.frameLocator('iframe').getByRole('textbox', { name: 'Brain dump' });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  waitForText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  waitForSheetToClose() {
    return expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    // NetInfo listens for this event, which Chromium's network emulation does not always send.
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  async toggleDevControl(name) {
    await this.pressButton('Dev menu');
    await this.getControl('checkbox', name).or(this.getButton(name)).click();
    await this.pressButton('Close the dev menu');
  }

  async chooseFile(buttonName, text) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  }

  async confirmAppleSheet() {
    await this.fillField('Other test login', this.appleSub);
    await this.page.keyboard.press('Enter');
  }

  async signIn() {
    await this.page.goto('/');
    await this.pressButton('Sign in with Apple');
    await this.confirmAppleSheet();
  }

  seedHistory(history, isSubscribed) {
    return seedMember({ appleSub: this.appleSub, timezone: this.timezone, history, isSubscribed });
  }

  async signInWithHistory(history, isSubscribed) {
    await this.seedHistory(history, isSubscribed);
    await this.signIn();
    await this.waitForText(/^\d+-day streak$/);
    await expect(this.getText(/^Downloading/)).toBeHidden();
  }

  signInAsFreeMember() {
    return this.signInWithHistory('twoWeeks', false);
  }

  signInAsSubscriber() {
    return this.signInWithHistory('ninetyDays', true);
  }

  /** Creates an account with a morning ritual, and stops at the paywall. */
  async completeOnboarding() {
    await this.signIn();
    await this.fillField('Your name', 'Sam');
    await this.pressButton('Continue');
    await this.pressButton(/^Choose a morning ritual/);
    await this.getControl('radio', /^One hard thing/).click();
    await this.waitForSheetToClose();
    await this.pressButton('Continue');
    await this.pressButton('Turn on reminders');
    await this.waitForText('see the whole pattern');
  }

  async signUp({ isSubscribed = false } = {}) {
    await this.completeOnboarding();
    await this.pressButton(isSubscribed ? 'Start trial' : 'Close');
    await expect(this.getButton('I got hijacked')).toBeVisible();
  }

  async assignEveningRitual() {
    await this.pressButton(/^Choose an evening ritual/);
    await this.pressButton(/^Close the day/);
    await this.pressButton('Set as evening');
    await this.pressButton('Back');
    await this.openTab('today');
  }

  async rateMoods(moodBefore, moodAfter) {
    await this.getControl('radio', `Mood before: ${moodBefore} of 5`).click();
    await this.getControl('radio', `Mood after: ${moodAfter} of 5`).click();
  }

  async completeRitual(slotLabel, moodBefore, moodAfter) {
    await this.pressButton(`Done: ${slotLabel}`);
    await this.rateMoods(moodBefore, moodAfter);
    await this.pressButton('Save');
    await this.waitForSheetToClose();
  }

  async logHijack(trigger, behaviour) {
    await this.pressButton('I got hijacked');
    await this.fillField('Trigger', trigger);
    await this.page.keyboard.press('Enter');
    await expect(this.getControl('textbox', 'What the Shadow did')).toBeFocused();
    await this.page.keyboard.insertText(behaviour);
    await this.pressButton('Save');
    await expect(this.getButton('I got hijacked')).toBeVisible();
  }

  async logHijacks(hijackCount, trigger) {
    for (let index = 0; index < hijackCount; index += 1)
      await this.logHijack(trigger, 'doom scrolling');
  }

  async deleteAccount() {
    await this.openTab('profile');
    await this.pressButton('Delete account');
    await this.fillField('Type DELETE to confirm', 'DELETE');
    await this.pressButton('Delete everything');
    await this.confirmAppleSheet();
    await expect(this.getButton('Sign in with Apple')).toBeVisible();
  }

  async seekToEnd() {
    const slider = this.getControl('slider', 'Position');
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 3, y: height / 2 } });
  }

  async getUserReference() {
    const user = await adminAuth.getUserByProviderUid('apple.com', this.appleSub);
    return adminFirestore.doc(`users/${user.uid}`);
  }

  async listServerRecords(collectionName) {
    const snapshot = await (await this.getUserReference()).collection(collectionName).get();
    return snapshot.docs.map((document) => document.data());
  }
}
