import uuid from 'react-native-uuid';
import { shallow } from 'zustand/vanilla/shallow';

import { selectActiveProfile, selectWeightDifferenceKg } from './selectors';
import type { AppStore } from './store';
import {
  createProfile,
  insertProfile,
  offsetTotalWeightKg,
  reindexProfiles,
} from '../utils/profiles/profileList';
import { normalizeProfileName } from '../utils/profiles/profileName';
import { applySetupChanges, DEFAULT_SETUP } from '../utils/profiles/setup';
import type { BikeSetup, Profile } from '../utils/profiles/types';

export interface ProfileActions {
  createFirstProfile(name: string, setup: BikeSetup): void;
  /** Appends and activates a profile with the default setup and the current weight. */
  addProfile(name: string): void;
  duplicateProfile(source: Profile, name: string): void;
  activateProfile(profileId: string): void;
  renameProfile(profile: Profile, name: string): void;
  moveProfile(profileId: string, index: number): void;
  /** Does nothing for the last profile. */
  deleteProfile(profileId: string): void;
  updateActiveSetup(changes: Partial<BikeSetup>): void;
  applyWeightChangeToOthers(): void;
  dismissWeightChange(): void;
  replaceProfiles(profiles: Profile[]): void;
}

export function createProfileActions({ getState, setState }: AppStore): ProfileActions {
  function createNewProfile(setup: BikeSetup, name: string): Profile {
    return createProfile(setup, normalizeProfileName(name), uuid.v4(), new Date());
  }

  function markUpdated(profile: Profile): Profile {
    return { ...profile, updatedAt: new Date().toISOString() };
  }

  function getProfilesWith(editedProfile: Profile): Profile[] {
    return getState().profiles.map((profile) =>
      profile.id === editedProfile.id ? markUpdated(editedProfile) : profile,
    );
  }

  /** Stores `profiles`, and makes `preferredId` active if it is one of them. */
  function setProfileList(
    profiles: Profile[],
    preferredId = getState().settings.activeProfileId,
  ): void {
    const { settings, profiles: previousProfiles } = getState();
    const candidateIds = [preferredId, previousProfiles[0]?.id, profiles[0]?.id];
    const activeProfileId =
      candidateIds.find((candidateId) => profiles.some(({ id }) => id === candidateId)) ?? null;
    setState({
      profiles,
      settings:
        activeProfileId === settings.activeProfileId ? settings : { ...settings, activeProfileId },
      weightBaseline: null,
    });
  }

  return {
    createFirstProfile(name, setup) {
      setProfileList([createNewProfile(setup, name)]);
    },

    addProfile(name) {
      const state = getState();
      const { totalWeightKg } = selectActiveProfile(state);
      const profile = createNewProfile({ ...DEFAULT_SETUP, totalWeightKg }, name);
      setProfileList(insertProfile(state.profiles, profile, state.profiles.length), profile.id);
    },

    duplicateProfile(source, name) {
      const { profiles } = getState();
      const index = profiles.findIndex(({ id }) => id === source.id) + 1;
      setProfileList(insertProfile(profiles, createNewProfile(source, name), index));
    },

    activateProfile(profileId) {
      const state = getState();
      if (selectActiveProfile(state).id !== profileId) setProfileList(state.profiles, profileId);
    },

    renameProfile(profile, name) {
      setState({ profiles: getProfilesWith({ ...profile, name: normalizeProfileName(name) }) });
    },

    moveProfile(profileId, index) {
      const { profiles } = getState();
      const profile = profiles.find(({ id }) => id === profileId);
      if (profile && profiles[index] !== profile)
        setProfileList(insertProfile(profiles, profile, index));
    },

    deleteProfile(profileId) {
      const remainingProfiles = getState().profiles.filter(({ id }) => id !== profileId);
      if (remainingProfiles.length > 0) setProfileList(reindexProfiles(remainingProfiles));
    },

    updateActiveSetup(changes) {
      const state = getState();
      const profile = selectActiveProfile(state);
      const editedProfile = applySetupChanges(profile, changes);
      if (shallow(editedProfile, profile)) return;
      const hasBaseline = state.weightBaseline?.profileId === profile.id;
      setState({
        profiles: getProfilesWith(editedProfile),
        weightBaseline: hasBaseline
          ? state.weightBaseline
          : { profileId: profile.id, totalWeightKg: profile.totalWeightKg },
      });
    },

    applyWeightChangeToOthers() {
      const state = getState();
      const activeProfile = selectActiveProfile(state);
      const differenceKg = selectWeightDifferenceKg(state);
      const profiles = state.profiles.map((profile) =>
        profile === activeProfile
          ? profile
          : markUpdated({ ...profile, totalWeightKg: offsetTotalWeightKg(profile, differenceKg) }),
      );
      setState({ profiles, weightBaseline: null });
    },

    dismissWeightChange() {
      setState({ weightBaseline: null });
    },

    replaceProfiles(profiles) {
      setProfileList(profiles);
    },
  };
}
