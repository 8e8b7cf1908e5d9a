import { expect } from '@playwright/test';

export const EBIKE = { Name: 'Commuter', 'Battery capacity': '0.5', Odometer: '1200' };
export const CAR = { Name: 'Family car', Type: 'Car', 'Battery capacity': '60', Odometer: '10000' };

/** Drives the app by role and label, as an owner would. Role queries skip the screens that are covered. */
export class App {
  constructor(page) {
    this.page = page;
  }

  getButton(name, scope = this.page) {
    return scope.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** A card, a total or a line of a breakdown. */
  getGroup(name, scope = this.page) {
    return scope.getByRole('group', { name, exact: true });
  }

  getRadio(groupName, name) {
    return this.page
      .getByRole('radiogroup', { name: groupName, exact: true })
      .getByRole('radio', { name, exact: true });
  }

  /** A list row or a menu row that contains `text`. */
  getRow(text) {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  getScreen() {
    return this.page.getByRole('main');
  }

  getDialog() {
    return this.page.getByRole('dialog');
  }

  tapButton(name, scope = this.page) {
    return this.getButton(name, scope).click();
  }

  answerDialog(name) {
    return this.tapButton(name, this.getDialog());
  }

  /** Taps `control`, and answers the file picker with a path or a `{ name, mimeType, buffer }`. */
  async chooseFile(control, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(file);
  }

  openTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Sets each control named by a key of `values`: a text field, a radio group, a switch, a select, a date or a time. */
  async fillForm(values) {
    for (const [label, value] of Object.entries(values)) {
      if (typeof value === 'boolean') {
        await this.page.getByRole('switch', { name: label, exact: true }).setChecked(value);
        continue;
      }
      const picker = this.page.getByRole('button', { name: new RegExp(`^${label}: `) });
      await this.getField(label).or(this.getRadio(label, value)).or(picker).waitFor();
      if (await this.getField(label).count()) await this.getField(label).fill(value);
      else if (await picker.count()) await this.pickValue(picker, label, value);
      else await this.getRadio(label, value).click();
    }
  }

  async pickValue(picker, label, value) {
    await picker.click();
    const isDateOrTime = /^(\d{4}-\d\d-\d\d|\d\d:\d\d)$/.test(value);
    if (!isDateOrTime) return this.getRadio(label, value).click();
    await this.getDialog().getByLabel(label, { exact: true }).fill(value);
    await this.answerDialog('Done');
  }

  /** Fills `values`, saves, answers each question with an item of `answers`, and waits for the form to close. */
  async saveForm(values = {}, ...answers) {
    await this.fillForm(values);
    await this.tapButton('Save');
    for (const answer of answers) await this.answerDialog(answer);
    await expect(this.getButton('Save')).toBeHidden();
  }

  /** Opens the app, and finishes onboarding. */
  async startFresh(settings = {}) {
    await this.page.goto('/');
    await this.fillForm(settings);
    await this.tapButton('Get started');
    await expect(this.page.getByRole('heading', { name: 'Garage' })).toBeVisible();
  }

  async addVehicle(values = EBIKE) {
    await this.tapButton('Add vehicle');
    await this.saveForm(values);
  }

  async openVehicle(name = EBIKE.Name) {
    await this.getGroup(name).getByRole('button', { name }).click();
    await expect(this.getGroup('Overview')).toBeVisible();
  }

  /** Ends on the detail screen of a new vehicle. */
  async startWithVehicle(values = EBIKE, settings = {}) {
    await this.startFresh(settings);
    await this.addVehicle(values);
    await this.openVehicle(values.Name);
  }

  /** Ends on the Garage, which holds Commuter, Family car and Station scooter. */
  async startWithSample() {
    await this.page.goto('/');
    await this.tapButton('Load sample garage');
    await expect(this.getGroup('Commuter')).toBeVisible({ timeout: 60_000 });
  }

  async logRide(values, ...answers) {
    await this.tapButton('Log ride');
    await this.saveForm(values, ...answers);
  }

  async logCharge(values, ...answers) {
    await this.tapButton('Log charge');
    await this.saveForm(values, ...answers);
  }
}
