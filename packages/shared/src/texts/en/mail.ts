/** The words of every mail, in HTML and in plain text alike. */
export const mail = {
  fact: "{{label}}: {{value}}",
  deed: {
    draft: "Drafted by {{who}} on {{when}}",
    open: "Opened by {{who}} on {{when}}",
    fixed: "Marked fixed by {{who}} on {{when}}",
    closed: "Closed by {{who}} on {{when}}",
    rejected: "Rejected by {{who}} on {{when}}",
    reopened: "Reopened by {{who}} on {{when}}",
    handedOver: "Assigned by {{who}} on {{when}}",
  },
  change: {
    subject: "[{{project}}] {{number}} {{event}}: {{title}}",
    handedOver: "Assigned",
    responsible: "Responsible",
    place: "Pinned on {{drawing}}",
    photo: "As found",
    fixPhoto: "After the fix",
    photosAttached_one: "1 photo is attached.",
    photosAttached_other: "{{count}} photos are attached.",
    photosToCome_one: "1 photo is still uploading. It will be in the app.",
    photosToCome_other: "{{count}} photos are still uploading. They will be in the app.",
    open: "Open the task",
  },
  list: {
    subject: "[{{project}}] {{title}}",
    title: "{{count}} task changes",
    due: "Due {{day}}",
  },
  why: {
    one: {
      responsible: "You get this mail because you are responsible for this task.",
      company: "You get this mail because {{company}} is responsible for this task.",
      creator: "You get this mail because you created this task.",
      substitute: "You get this mail because you are standing in for {{name}}.",
    },
    list: {
      responsible: "This list holds tasks that you are responsible for.",
      company: "This list holds tasks that {{company}} is responsible for.",
      creator: "This list holds tasks that you created.",
      substitute: "This list holds tasks of {{name}}, whom you are standing in for.",
    },
  },
  invitation: {
    subject: "[{{project}}] {{inviter}} has invited you to Plumbmark",
    title: "Join {{project}}",
    text: "{{inviter}} has invited you to this project in Plumbmark, the app that the site uses for snags and inspections.",
    withAccount:
      "Open the link on your phone or tablet, and accept with the password that you already have.",
    withoutAccount: "Open the link on your phone or tablet, and choose a password.",
    accept: "Accept the invitation",
    validity: "The link works once, within {{days}} days.",
    footer: "If you didn't expect this invitation, you can ignore it.",
  },
  firstAdmin: {
    subject: "Your invitation to Plumbmark",
    text: "You have been invited to set up projects in Plumbmark, the app for site supervision, snagging and inspection.",
  },
  reset: {
    subject: "Reset your Plumbmark password",
    title: "Forgot your password?",
    text: "Open the link on your phone or tablet to choose a new password for {{email}}. Your other devices will be signed out.",
    choose: "Choose a new password",
    validity: "The link works once, within {{minutes}} minutes.",
    footer: "If you didn't ask for this, ignore it. Your password stays as it is.",
  },
};
