import { field, t } from "@plumbmark/shared";
import { closeDependencies, openDependencies } from "./dependencies";
import { runCommand } from "./runCommand";
import { inviteFirstAdmin } from "./services/auth/invitations";
import { parseSettings, SetupFault } from "./settings";

await runCommand(async () => {
  const email = field.email.safeParse(process.argv[2]).data;
  if (!email) throw new SetupFault(t("server.inviteAdmin.usage"));

  const dependencies = await openDependencies(parseSettings(process.env));
  const link = await inviteFirstAdmin(dependencies, email);
  await closeDependencies(dependencies);

  console.log(t("server.inviteAdmin.done", { email }));
  console.log(link);
});
