export type { ReceivedMail } from "./receivedMail";
export { startSmtpSink, type Behaviour, type SmtpSink } from "./sink";
