from uuid import uuid4

import factory
from factory.django import DjangoModelFactory, Password

from accounts.models import User
from projects.models import Membership, Message, MessageType, Project, Role
from projects.search_terms import build_search_vector

PASSWORD = "correct horse battery"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    password = Password(PASSWORD)


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    role = Role.MEMBER


class ProjectFactory(DjangoModelFactory):
    class Meta:
        model = Project
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Project {index}")
    client_temp_id = factory.LazyFunction(lambda: str(uuid4()))
    owner = factory.RelatedFactory(MembershipFactory, "project", role=Role.OWNER)


def create_text_messages(project, sender, count):
    """Insert "Message 1" to "Message <count>" in one statement."""
    project.refresh_from_db()
    Message.objects.bulk_create(
        Message(
            project=project,
            sender=sender,
            sequence=project.revision + number,
            revision=project.revision + number,
            type=MessageType.TEXT,
            body=f"Message {number}",
            search_vector=build_search_vector(f"Message {number}"),
        )
        for number in range(1, count + 1)
    )
    project.revision += count
    project.save()
