import { expect } from '@playwright/test';
import { AppPage } from '../support/app-page';

export class SignInPage extends AppPage {
  async requestCode(email: string) {
    await this.fill({ 'E-mail': email });
    await this.button('Send code').click();
    await expect(this.heading('Enter the code')).toBeVisible();
  }

  enterCode = (code: string) => this.fill({ 'Six-digit code': code });

  async signOut() {
    await this.tab('More').click();
    await this.button('Sign out').click();
    await this.answer('Sign out');
    await expect(this.heading('Sign in')).toBeVisible();
  }
}
