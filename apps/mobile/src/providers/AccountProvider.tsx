import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useEffect, useState, type ReactNode } from "react";
import type { Account } from "../services/account";
import { useProvided } from "./useProvided";

const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useProvided(AccountContext, "account");
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // SQLite is the cache: it answers offline, and a closed screen's copy would only go stale.
    defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: 0 } },
  });
}

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      account.database.onWrite(async (topic) => {
        const queryKey = topic === "rows" ? ["local"] : ["local", topic];
        // A first read that is under way would otherwise finish with what it saw before the write.
        await queryClient.cancelQueries({ queryKey });
        await queryClient.invalidateQueries({ queryKey });
      }),
    [account, queryClient],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
