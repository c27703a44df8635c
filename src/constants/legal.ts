export interface LegalPage {
  title: string;
  sections: { heading: string; body: string }[];
}

export const RENEWAL_TERMS =
  "Your store account is charged when you confirm. The subscription renews automatically at the same price unless you cancel at least 24 hours before the period ends.";

export const LEGAL_PAGES = new Map<string, LegalPage>([
  [
    "terms",
    {
      title: "Terms of use",
      sections: [
        {
          heading: "What Dialstep does",
          body: "Dialstep opens your phone's dialer or messaging app for each contact in a list that you import. It places no call and sends no text by itself, and it can't tell whether one went through. Your carrier's charges apply."
        },
        {
          heading: "Subscription",
          body: `Calling and texting from a queue need a monthly or yearly subscription. ${RENEWAL_TERMS} You cancel, and ask for refunds, through the store. Deleting the app doesn't cancel a subscription.`
        },
        {
          heading: "Your lists",
          body: "You need the right to contact the people on your lists, and you must follow the calling and texting laws that apply to you. Dialstep leaves out rows that your file marks as opted out. It doesn't check any do-not-call register."
        },
        {
          heading: "Keep your files",
          body: "Lists and progress exist only on this device. We can't recover them if the device is lost or the app is deleted, so keep the files that you import."
        },
        {
          heading: "Licence and liability",
          body: "You may use Dialstep on devices signed in to your store account, under the store's standard licence. As far as the law allows, it comes as is, and we aren't liable for lost business. Your statutory rights are unaffected. For questions, use the support link on Dialstep's store page."
        }
      ]
    }
  ],
  [
    "privacy",
    {
      title: "Privacy policy",
      sections: [
        {
          heading: "We collect nothing",
          body: "Dialstep has no account, server, analytics, advertising or crash reporting. We never see your lists or how you use the app."
        },
        {
          heading: "What stays on this device",
          body: "The names and numbers that you import, each file's name, your place in each list, your message template, daily counts for 10 days, and whether you're subscribed. A file's other columns aren't kept. None of this goes into cloud backups or device transfers."
        },
        {
          heading: "What other apps get",
          body: "When you tap Start, that one number goes to your dialer, or to your messaging app with the message. The app store is asked about your subscription, and is told nothing about your lists."
        },
        {
          heading: "Deleting",
          body: "Clear list deletes one list. Delete all data, in Settings, deletes everything that Dialstep has stored. Your own files are never changed."
        }
      ]
    }
  ]
]);
