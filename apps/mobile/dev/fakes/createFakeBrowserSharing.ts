import type { ShareOutcome, SharingService } from '../../src/services/interfaces/SharingService';

function confirmMessage(title: string, message: string): Promise<ShareOutcome> {
  return Promise.resolve(window.confirm(`${title}\n\n${message}`) ? 'sent' : 'cancelled');
}

export function createFakeBrowserSharing(): SharingService {
  return {
    canSendSms: () => Promise.resolve(true),
    sendSms: (phoneNumbers, message) =>
      confirmMessage(`SMS to ${phoneNumbers.join(', ')}`, message),
    shareText: (message) => confirmMessage('Share', message),
    shareJsonFile(fileName, json) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      return Promise.resolve();
    },
  };
}
