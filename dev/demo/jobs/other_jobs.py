"""The shorter jobs that fill the project list: unread, read, muted and archived."""

from accounts.models import User
from demo.clock import Clock
from demo.conversation import Conversation
from demo.documents import plan_revisions
from demo.photos import scenes
from demo.users import LoginUsers, create_user_without_login


def load_other_jobs(clock: Clock, users: LoginUsers) -> None:
    tess = create_user_without_login("Tess Walker", company_name="Carter Flooring")
    _load_nguyen_living_room(clock, users)
    _load_alder_street_stairs(clock, users)
    _load_lincoln_gym(clock, users, tess)
    _load_okafor_basement(clock, users, tess)
    _load_harbor_dental(clock, users, tess)


def _load_harbor_dental(clock: Clock, users: LoginUsers, tess: User) -> None:
    alex, marco, priya, _ = users
    clock.set_workdays_ago(7, "13:00")
    helen = create_user_without_login("Helen Cho", company_name="Harbor Dental")
    chat = Conversation(
        clock,
        name="Harbor Dental, Suite 200",
        site_address="2200 Harbor Way, Portland",
        description="Sheet vinyl in the exam rooms and lab, plank elsewhere. After hours only.",
        owner=alex,
        members=[priya, marco, tess],
        client=helen,
    )
    chat.post_plan(priya, "Level 2", plan_revisions.HARBOR_LEVEL_2_V1, "First issue")
    last_read = chat.post_text(alex, "Helen, we'll do one room a night so you never lose a chair.")
    chat.mark_read(last_read, marco)

    clock.set_workdays_ago(1, "13:25")
    chat.post_text(helen, "The lab is getting a new counter on the north wall. Is that a problem?")
    chat.post_text(priya, "Not at all. We'll cove up to the toe kick.")
    chat.post_plan(priya, "Level 2", plan_revisions.HARBOR_LEVEL_2_V2, "Lab counter added.")
    question = chat.post_text(tess, "Can we use the freight elevator? The rolls are 12 ft.")
    chat.post_text(helen, "Yes, after 6. Sign in at the security desk.", reply_to=question)
    chat.post_text(helen, "The building wants your insurance certificate first.")
    chat.post_text(priya, "Sent it to them just now.")

    clock.set_minutes_ago(52)
    chat.post_text(tess, "Vinyl is at the shop. Both rolls are the same dye lot.")
    chat.post_text(tess, "We're short one spool of weld rod.")
    chat.post_text(priya, "I'll pick one up at lunch.")
    chat.post_text(helen, "Last change, I promise: the front desk is 3 ft longer.")
    chat.post_plan(priya, "Level 2", plan_revisions.HARBOR_LEVEL_2_V3, "Front desk extended.")


def _load_okafor_basement(clock: Clock, users: LoginUsers, tess: User) -> None:
    clock.set_workdays_ago(9, "10:30")
    emeka = create_user_without_login("Emeka Okafor")
    chat = Conversation(
        clock,
        name="Okafor Basement",
        site_address="77 Fern Hill Rd, Beaverton",
        description="Vinyl plank over a vapor barrier, tile in the laundry.",
        owner=users.alex,
        members=[users.marco, tess],
        client=emeka,
    )
    chat.post_text(users.alex, "Emeka, Tess will start as soon as the painters are out.")
    clock.set_workdays_ago(3, "08:15")
    carpet_removal = chat.post_change_order(
        users.alex,
        title="Haul away the old carpet",
        description="Carpet, pad and tack strip, with the dump fee.",
        amount="180.00",
    )
    chat.approve_change_order(emeka, carpet_removal)
    chat.post_text(users.alex, "Thanks. It'll be gone by tonight.")

    clock.set_workdays_ago(1, "16:20")
    chat.post_photo(tess, scenes.render_vinyl_plank(), "Bedroom is done")
    chat.post_text(emeka, "Looks great. When can the furniture go back?")
    answer = chat.post_text(tess, "Any time. Just lift it, don't drag it.")
    chat.mark_read(answer, users.marco, emeka)


def _load_lincoln_gym(clock: Clock, users: LoginUsers, tess: User) -> None:
    clock.set_workdays_ago(14, "09:00")
    ray = create_user_without_login("Ray Dawson", company_name="Lincoln Elementary")
    chat = Conversation(
        clock,
        name="Lincoln Elementary Gym",
        site_address="950 Lincoln St, Portland",
        description="Sand the maple, repaint the game lines, three coats of finish.",
        owner=users.alex,
        members=[users.priya, tess],
        client=ray,
    )
    chat.post_text(ray, "The bleachers are folded and the gym is yours.")
    clock.set_workdays_ago(3, "14:05")
    chat.post_photo(tess, scenes.render_gym_floor(), "Lines painted, first coat is on")
    question = chat.post_text(ray, "The kids will love it. When can they play on it?")
    answer = chat.post_text(users.alex, "72 hours after the last coat.", reply_to=question)
    chat.mark_read(answer, users.priya, tess, ray)


def _load_alder_street_stairs(clock: Clock, users: LoginUsers) -> None:
    clock.set_workdays_ago(19, "11:10")
    june = create_user_without_login("June Halvorsen")
    chat = Conversation(
        clock,
        name="Alder Street Stairs",
        site_address="1312 Alder St, Portland",
        description="Refinish 13 red oak treads and the landing.",
        owner=users.alex,
        members=[users.marco],
        client=june,
    )
    chat.post_text(june, "Can you do anything about the squeak on the third step?")
    chat.post_text(users.marco, "Yes, I'll screw it down from underneath.")
    clock.set_workdays_ago(9, "15:45")
    photo = chat.post_photo(users.alex, scenes.render_oak_landing(), "")
    chat.mark_read(photo, users.marco, june)
    chat.mute_project(users.alex)


def _load_nguyen_living_room(clock: Clock, users: LoginUsers) -> None:
    clock.set_workdays_ago(38, "09:30")
    linh = create_user_without_login("Linh Nguyen")
    chat = Conversation(
        clock,
        name="Nguyen Living Room",
        site_address="64 Cedar Ct, Lake Oswego",
        description="Patch and refinish the original fir.",
        owner=users.alex,
        members=[users.marco],
        client=linh,
    )
    clock.set_workdays_ago(30, "16:00")
    chat.post_text(users.marco, "Last coat is dry. Wait two weeks before the rug goes back.")
    chat.post_text(linh, "I can't even find the patch. Thank you both!")
    chat.archive_project()
