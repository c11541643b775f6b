/** The privacy page, shown in the app and served by the `pages` function. */
export const PRIVACY_SECTIONS = [
  {
    heading: 'In short',
    text: 'Understudy has no ads, analytics or tracking. Your data is not sold, and is not shared outside your groups.',
  },
  {
    heading: 'What is stored',
    text: 'Your email address, name, formats, time zone, alert preferences, time off and, if you add one, your phone number. Your groups, invites, requests, handoffs, covers, passes, saved classes, paid marks and alerts. Your phone’s notification token, if you allow notifications. All of it is kept in the operator’s Firebase project, at Google. Email goes out through the operator’s mail server.',
  },
  {
    heading: 'What your groups see',
    text: 'Members see your name and formats, the requests you post or cover, and how many classes you have covered and had covered. Admins also see the addresses they invite and the record of each cover in their group. Nobody else sees your drafts, passes, saved classes or paid marks. Your phone number is shown only to the other party of a live cover.',
  },
  {
    heading: 'Door codes and regulars notes',
    text: 'Only the poster, the current substitute and the group’s admins can read them. They are never put in an alert, email, calendar event or CSV. The substitute’s access ends with the claim, or a day after the class. They are erased 30 days after the class. The poster keeps a copy in their own saved classes until they delete it.',
  },
  {
    heading: 'On your phone',
    text: 'Your lists are saved so that they open with no signal. Door codes and regulars notes go to the phone’s secure storage. With your permission, Understudy adds your covers to a calendar, and changes no event that it did not make. Signing out clears all of this.',
  },
  {
    heading: 'How long it is kept',
    text: 'Alerts are deleted after 90 days, and sign-in codes within two days. A report that you send goes to the operator with your address. Everything else stays until you delete your account or the owner deletes the group. A substitute keeps their own record of a cover after the group is gone. Backups last at most 7 days.',
  },
  {
    heading: 'Export or delete your account',
    text: 'In the app, open Settings and choose “Export my data” or “Delete my account”. If you cannot use your password, sign in with an emailed code first. Deleting cancels your requests, reopens the classes you were covering, passes on the groups you own and erases your personal data. Other people’s history keeps the classes, under “Former member”.',
  },
];
