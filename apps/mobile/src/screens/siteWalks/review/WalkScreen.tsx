import { formatInstant, type Photo, type Recording, type SiteWalk } from "@plumbmark/shared";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { Button } from "../../../components/Button";
import { Chip, ChipRow } from "../../../components/Chip";
import { DeleteButton } from "../../../components/DeleteButton";
import { Loading } from "../../../components/EmptyState";
import { Page } from "../../../components/Page";
import { Screen } from "../../../components/Screen";
import { useAction } from "../../../hooks/useAction";
import { useMemberNames, useVisibleRoot } from "../../../hooks/useRows";
import { useNewTask } from "../../../hooks/useTaskEditor";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { copyPhoto } from "../../../services/photos/localPhoto";
import { dotted } from "../../../services/wording";
import { colours, space } from "../../../theme";
import { useContents } from "../useContents";
import { FrameCard } from "./FrameCard";
import { TrackCard } from "./TrackCard";
import { VoiceNotesCard } from "./VoiceNotesCard";

export function WalkScreen({ walkId }: { walkId: string }): ReactNode {
  const { t } = useTranslation();
  const walk = useVisibleRoot("siteWalk", walkId);
  const [place, setPlace] = useState<Place>({ recording: 0, frame: 0 });
  const recording = walk?.recordings[place.recording];
  if (!walk || !recording)
    return <AbsentScreen title={t("words.entity.siteWalk")} row={walk && null} />;
  return <Review walk={walk} recording={recording} place={place} onGo={setPlace} />;
}

/** Which recording is shown, and which of its photos. Both count from 0. */
interface Place {
  recording: number;
  frame: number;
}

interface ReviewProps {
  walk: SiteWalk;
  recording: Recording;
  place: Place;
  onGo: (place: Place) => void;
}

function Review({ walk, recording, place, onGo }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const { project, today, mayRecord } = useProject();
  const nameOf = useMemberNames([walk.createdBy]);
  const contents = useContents(walk, recording);
  // The last one, when the photo that was shown has been deleted.
  const photo = contents?.photos[place.frame] ?? contents?.photos.at(-1);

  return (
    <Screen
      title={t("words.entity.siteWalk")}
      subtitle={dotted(
        formatInstant(walk.startedAt, project.timeZone, today),
        nameOf(walk.createdBy),
      )}
      actions={<DeleteButton subject={{ entity: "siteWalk", row: walk }} />}
      footer={mayRecord && photo && <NewTaskButton photo={photo} />}
    >
      <View style={styles.recordings}>
        <ChipRow>
          {walk.recordings.map(({ id }, index) => (
            <Chip
              key={id}
              label={t("siteWalks.recording", { number: index + 1 })}
              isChosen={id === recording.id}
              onPress={() => onGo({ recording: index, frame: 0 })}
            />
          ))}
        </ChipRow>
      </View>
      {contents ? (
        <Page key={recording.id} holds="cards">
          <FrameCard
            photos={contents.photos}
            photo={photo}
            onStep={(frame) => onGo({ ...place, frame })}
          />
          {contents.voiceNotes.length > 0 && <VoiceNotesCard notes={contents.voiceNotes} />}
          <TrackCard recording={recording} track={contents.track} photo={photo} />
        </Page>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function NewTaskButton({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useToast();
  const openEditor = useNewTask();

  const create = useAction(async () => {
    const copy = await copyPhoto(account, photo);
    if (!copy) return toast(t("siteWalks.notUploaded"));
    await openEditor({ lat: photo.lat, lng: photo.lng }, [copy]);
    if (photo.lat === null) toast(t("siteWalks.frame.placeByHand"));
  });

  return (
    <Button
      icon={Plus}
      label={t("siteWalks.frame.newTask")}
      onPress={create.run}
      isBusy={create.isBusy}
      grows
    />
  );
}

const styles = StyleSheet.create({
  recordings: {
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
});
